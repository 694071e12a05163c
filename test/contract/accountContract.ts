import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { buildOtherLocationWrite } from '../sync/remoteRecords';
import { createAccount, requestCode, type ContractTarget } from './contractTarget';

function buildIncorrectRequest({ email, code }: { email: string; code: string }) {
  return { email, code: code === '000000' ? '000001' : '000000' };
}

export function defineAccountContract(target: ContractTarget) {
  const { test, expect, client } = target;

  /** Resolves after the first notice, which confirms the token. */
  async function openSocket(token: string) {
    const events = new EventEmitter();
    const { close } = client.openChangeSocket(token, {
      onCursor: (cursor) => events.emit('cursor', cursor),
      onUnauthorized: () => events.emit('unauthorized'),
    });
    await once(events, 'cursor');
    return { events, close };
  }

  test('signs in whatever the case and surrounding spaces of the address', async () => {
    const { email, code } = await requestCode(target);

    const session = await client.verifyCode({ email: ` ${email.toUpperCase()} `, code });

    expect(session).toEqual({ email, token: expect.any(String), accountId: expect.any(String) });
  });

  test('answers a wrong code with code_incorrect', async () => {
    const verification = client.verifyCode(buildIncorrectRequest(await requestCode(target)));

    await expect(verification).rejects.toMatchObject({ status: 400, code: 'code_incorrect' });
  });

  test('answers a used code with code_expired', async () => {
    const request = await requestCode(target);

    await client.verifyCode(request);

    await expect(client.verifyCode(request)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('refuses the right code after five wrong ones', async () => {
    const request = await requestCode(target);

    await Promise.allSettled(Array(5).fill(buildIncorrectRequest(request)).map(client.verifyCode));

    await expect(client.verifyCode(request)).rejects.toMatchObject({
      status: 429,
      code: 'address_locked',
      retryAfterSeconds: expect.any(Number),
    });
  });

  for (const method of ['revokeToken', 'deleteAccount'] as const) {
    test(`answers 401 after ${method}`, async () => {
      const api = await createAccount(target);

      await api[method]();

      await expect(api.getSyncPage(0)).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    });

    test(`closes the socket as unauthorized on ${method}`, async () => {
      const api = await createAccount(target);
      const closure = once((await openSocket(api.token)).events, 'unauthorized');

      await api[method]();

      await expect(closure).resolves.toEqual([]);
    });
  }

  test('sends the revision of a write to the socket', async () => {
    const api = await createAccount(target);
    const socket = await openSocket(api.token);
    const notice = once(socket.events, 'cursor').finally(socket.close);

    const stored = await api.putLocation(randomUUID(), buildOtherLocationWrite());

    expect(await notice).toEqual([stored.revision]);
  });
}
