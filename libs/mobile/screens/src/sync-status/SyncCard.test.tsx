import { buildLocation } from '@pinfold/test/builders';
import { TEST_EMAIL } from '@pinfold/test/fake-api';
import { createFakeServices } from '@pinfold/test/fakes';
import { openTab, pressButton, renderApp } from '@pinfold/test/render';
import { holdResponses } from '@pinfold/test/sync';
import { act, screen } from '@testing-library/react-native';

async function openSettings(options?) {
  const app = await renderApp({ signedInAs: TEST_EMAIL, ...options });
  await openTab('Settings');
  return app;
}

async function openSettingsAfterOfflineEdit() {
  const app = await renderApp({ signedInAs: TEST_EMAIL, locations: [buildLocation()] });
  await act(async () => app.services.network.setState({ isOnline: false }));
  await openTab('Last Added');
  await pressButton(/Harbour Café/);
  await app.user.press(screen.getByText('Favourite'));
  await pressButton('Back');
  await openTab('Settings');
  return app;
}

it('shows the time of the last sync', async () => {
  jest.setSystemTime(new Date(2026, 0, 5, 14, 32));

  await openSettings();

  expect(screen.getByText('Last synced today at 14:32')).toBeOnTheScreen();
});

it('counts the waiting changes while offline', async () => {
  await openSettingsAfterOfflineEdit();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(/^1 change waiting/)).toBeOnTheScreen();
});

it('shows the progress of a push', async () => {
  const { api, services } = await openSettingsAfterOfflineEdit();
  holdResponses(api, ({ method }) => method === 'PUT');

  await act(async () => services.network.setState({ isOnline: true }));

  expect(screen.getByText('Sent 0 of 1 place')).toBeOnTheScreen();
});

it.each([
  [503, 'Couldn’t sync'],
  [401, 'Sync off – sign in to your cloud account'],
])('shows a %i after Sync now as "%s"', async (status, expectedText) => {
  const { api } = await openSettings();
  api.forcedStatus = status;

  await pressButton('Sync now');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names a rejected location, and opens its editor', async () => {
  await openSettings({ locations: [buildLocation({ name: 'North Pole', latitude: 91 })] });

  await pressButton(/“North Pole” didn’t sync/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('North Pole');
});

it('opens the secure store again on Try again', async () => {
  const services = createFakeServices();
  jest.spyOn(services, 'openSecureStore').mockRejectedValueOnce(new Error('locked'));
  await openSettings({ services, signedInAs: undefined });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /Sync off/ })).toBeOnTheScreen();
});
