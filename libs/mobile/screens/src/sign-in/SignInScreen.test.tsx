import { openTab, pressButton, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

async function submitEmail(text, switches = {}) {
  const app = await renderApp();
  Object.assign(app.api, switches);
  await openTab('Settings');
  await pressButton(/Sync off – sign in to your cloud account/);
  await app.user.paste(screen.getByLabelText('E-mail address'), text);
  await pressButton('Send code');
  return app;
}

it.each([' owner@example.com ', 'Owner <owner@example.com>'])(
  'cleans the address %j',
  async (text) => {
    const { api } = await submitEmail(text);

    expect(api.requests).toMatchObject([
      { path: '/auth/code', body: { email: 'owner@example.com' } },
    ]);
  },
);

it.each([
  ['', 'Enter your e-mail address'],
  ['owner@example', 'Enter an address like name@example.com'],
])('answers the address %j with "%s"', async (text, expectedMessage) => {
  await submitEmail(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it.each([
  [{ isOffline: true }, /Signing in needs a connection/],
  [{ forcedStatus: 400 }, /Check it for typos/],
  [{ forcedStatus: 429 }, /Too many codes requested Try again in 1 minute/],
  [{ forcedStatus: 503 }, /isn’t working right now/],
])('explains the failure %j', async (switches, expectedMessage) => {
  await submitEmail('owner@example.com', switches);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('lets a throttled user enter an earlier code', async () => {
  await submitEmail('owner@example.com', { forcedStatus: 429 });

  await pressButton('I already have a code');

  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});
