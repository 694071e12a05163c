import { buildLocation } from '@pinfold/test/builders';
import { fillField } from '@pinfold/test/editor';
import { TEST_EMAIL } from '@pinfold/test/fake-api';
import {
  advanceTime,
  findSheet,
  openTab,
  pressButton,
  pressInSheet,
  renderApp,
} from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

async function openCodeEntry(options?) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton(/Sync off/);
  await fillField('E-mail address', TEST_EMAIL);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  return { ...app, readCode: () => app.api.server.readMailedCode(TEST_EMAIL) };
}

const enterCode = (text) => fillField('Six-digit code', text);

/** Advances the clock as a suspension does, with one timer tick on return. */
async function suspendApp(seconds) {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
  await advanceTime(1000);
}

async function lockAddress() {
  await openCodeEntry();
  for (const digit of '12345') {
    await enterCode(digit.repeat(6));
  }
}

it('signs in without a press when a code with a space is pasted', async () => {
  const { readCode } = await openCodeEntry();

  await enterCode(`${readCode().slice(0, 3)} ${readCode().slice(3)}`);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('offers one-time-code autofill', async () => {
  await openCodeEntry();

  expect(screen.getByLabelText('Six-digit code')).toHaveProp('autoComplete', 'one-time-code');
});

it('disables Sign in until the code is complete', async () => {
  await openCodeEntry();

  await enterCode('12345');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('reports a wrong code', async () => {
  await openCodeEntry();

  await enterCode('000000');

  expect(screen.getByRole('alert')).toHaveTextContent('That code isn’t right. Try again.');
});

it('reports an expired code', async () => {
  const { readCode } = await openCodeEntry();
  await suspendApp(601);

  await enterCode(readCode());

  expect(screen.getByRole('alert')).toHaveTextContent('That code has expired. Send a new one.');
});

it('reports the lock after five wrong codes', async () => {
  await lockAddress();

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many wrong codes.*15 minutes/);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('withdraws the lock notice after 15 minutes', async () => {
  await lockAddress();

  await suspendApp(900);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps the code for another try after a network failure', async () => {
  const { api, readCode } = await openCodeEntry();
  api.isOffline = true;
  await enterCode(readCode());
  expect(screen.getByRole('alert')).toHaveTextContent(/Signing in needs a connection/);

  api.isOffline = false;
  await pressButton('Sign in');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('signs in with the used code once a full disk has room again', async () => {
  const { services, readCode } = await openCodeEntry();
  services.keyValueStore.failWritesAfter(0);
  await enterCode(readCode());
  expect(screen.getByRole('alert')).toHaveTextContent(/Free up some storage/);

  services.keyValueStore.failWritesAfter(Infinity);
  await pressButton('Sign in');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('sends a new code after the countdown', async () => {
  const { readCode } = await openCodeEntry();
  const firstCode = readCode();
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();

  await suspendApp(30);
  await pressButton('Send a new code');

  expect(readCode()).not.toBe(firstCode);
});

describe('with locations from a different account', () => {
  async function verifyCode() {
    const app = await openCodeEntry({
      checkpoint: { accountId: 'previous-account', cursor: 9 },
      locations: ['synced', 'pending'].map((syncState) =>
        buildLocation({ syncState, baseRevision: 9 }),
      ),
    });
    await enterCode(app.readCode());
    return app;
  }

  it('states how many have unsynced edits', async () => {
    await verifyCode();

    expect((await findSheet()).getByRole('alert')).toHaveTextContent(/1 place has unsynced edits/);
  });

  it.each([
    ['Add to this account', 2],
    ['Remove from this device', 0],
  ])('leaves the device and the account after "%s" with %i', async (label, expectedCount) => {
    const { api, readStorage } = await verifyCode();

    await pressInSheet(label);
    await screen.findByText('Up to date');

    expect(readStorage().locations).toHaveLength(expectedCount);
    expect(api.server.getAccount().locations.size).toBe(expectedCount);
  });

  it('stays signed out after Cancel', async () => {
    const { api } = await verifyCode();

    await pressInSheet('Cancel');

    expect(api.requests.filter(({ token }) => token)).toEqual([]);
  });
});
