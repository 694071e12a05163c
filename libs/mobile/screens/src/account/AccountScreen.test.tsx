import { buildLocation } from '@pinfold/test/builders';
import { TEST_EMAIL } from '@pinfold/test/fake-api';
import { openTab, pressButton, pressInSheet, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

async function openAccount() {
  const app = await renderApp({ signedInAs: TEST_EMAIL, locations: [buildLocation()] });
  await openTab('Settings');
  await pressButton(/^Account/);
  return app;
}

it('returns to Settings with sync off after Sign out', async () => {
  await openAccount();

  await pressButton('Sign out');
  await pressInSheet('Sign out');

  expect(await screen.findByRole('button', { name: /Sync off/ })).toBeOnTheScreen();
});

it('revokes the token on Sign out everywhere', async () => {
  const { api } = await openAccount();
  const { token } = api.server.getAccount();

  await pressButton('Sign out everywhere');
  await pressInSheet('Sign out everywhere');
  await screen.findByText('Signed out on every device');

  expect(api.server.findAccountByToken(token)).toBeUndefined();
});

it('deletes the account and keeps the locations on the device', async () => {
  const { api, readStorage } = await openAccount();

  await pressButton('Delete account');
  await pressInSheet('Delete account');
  await screen.findByText(/^Account deleted/);

  expect([api.server.accountsByEmail.size, readStorage().locations.length]).toEqual([0, 1]);
});

it('keeps the account when the deletion is canceled', async () => {
  const { api } = await openAccount();

  await pressButton('Delete account');
  await pressInSheet('Cancel');

  expect(api.server.accountsByEmail.size).toBe(1);
});

it.each([
  [{ isOffline: true }, 'Check your connection and try again.'],
  [{ forcedStatus: 401 }, 'Sign in again first.'],
])('reports that a deletion with %j failed', async (switches, expectedAdvice) => {
  const { api } = await openAccount();
  Object.assign(api, switches);

  await pressButton('Delete account');
  await pressInSheet('Delete account');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    `Couldn’t delete your account. ${expectedAdvice}`,
  );
});
