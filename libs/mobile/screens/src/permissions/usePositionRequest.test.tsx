import { advanceTime, openTab, pressButton, pressInSheet, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

it('requests no permission at start-up', async () => {
  const { services } = await renderApp();

  expect(new Set(Object.values(services.permissions.statuses))).toEqual(new Set(['undetermined']));
});

it('links to the system settings after a denial', async () => {
  const { services } = await renderApp();
  services.permissions.promptAnswers.location = 'blocked';

  await pressButton('Show my position');
  await pressInSheet('Open Settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
});

it.each([
  ['denied', 'Location access is off'],
  ['unavailable', 'Your position isn’t available'],
  ['timeout', 'Couldn’t find your position'],
] as const)('explains the error code %s', async (errorCode, expectedTitle) => {
  const { services } = await renderApp();
  services.positionProvider.result = { ok: false, errorCode };

  await pressButton('Show my position');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('opens no sheet for a timeout that arrives on another screen', async () => {
  const { services } = await renderApp();
  services.positionProvider.result = new Promise((resolve) => {
    setTimeout(resolve, 15_000, { ok: false, errorCode: 'timeout' });
  });
  await pressButton('Show my position');
  await openTab('Favourites');

  await advanceTime(15_000);

  expect(screen.queryByTestId('modal', { includeHiddenElements: true })).toBeNull();
});
