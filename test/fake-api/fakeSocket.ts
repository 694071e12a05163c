import type { FakeServer } from './fakeServer';

const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** A connection to `/changes`. Like a real socket, it never emits an event synchronously. */
export function createFakeSocket(server: FakeServer, isReachable: () => boolean) {
  const subscriptions: (() => void)[] = [];
  const socket = {
    onopen: null as (() => void) | null,
    onmessage: null as ((event: { data: string }) => void) | null,
    onclose: null as ((event: { code: number }) => void) | null,
    send: authenticateMessage,
    close: () => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe()),
  };

  function closeWithCode(code: number) {
    socket.close();
    socket.onclose?.({ code });
  }

  function deliverEvent(emit: () => void) {
    void Promise.resolve().then(() =>
      isReachable() ? emit() : closeWithCode(ABNORMAL_CLOSE_CODE),
    );
  }

  function authenticateMessage(message: string) {
    const rejectToken = () => deliverEvent(() => closeWithCode(UNAUTHORIZED_CLOSE_CODE));
    const sendCursor = (cursor: number) =>
      deliverEvent(() => socket.onmessage?.({ data: JSON.stringify({ cursor }) }));
    const account = server.findAccountByToken(JSON.parse(message).token);
    if (!account) {
      rejectToken();
      return;
    }
    subscriptions.push(
      account.revisions.subscribe(sendCursor),
      account.revocations.subscribe(rejectToken),
    );
    sendCursor(account.getLatestRevision());
  }

  deliverEvent(() => socket.onopen?.());
  return socket;
}
