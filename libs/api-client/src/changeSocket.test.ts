import { createApiClient } from './ApiClient';

jest.useFakeTimers();

function openSocket() {
  const sockets = [];
  const listener = { onCursor: jest.fn(), onUnauthorized: jest.fn() };
  const client = createApiClient({
    baseUrl: 'https://api.example.com/v',
    createSocket: (url) => {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  return { sockets, listener, changeSocket: client.openChangeSocket('secret', listener) };
}

it('sends the token in the first message, not in the URL', () => {
  const [socket] = openSocket().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://api.example.com/v/changes');
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('reports the cursor of a notice', () => {
  const { sockets, listener } = openSocket();

  sockets[0].onmessage({ data: '{"cursor":7}' });

  expect(listener.onCursor).toHaveBeenCalledWith(7);
});

it('reconnects after an abnormal close', () => {
  const { sockets } = openSocket();

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(2000);

  expect(sockets).toHaveLength(2);
});

it('resets the backoff once a notice arrives', () => {
  const { sockets } = openSocket();
  for (let failureCount = 0; failureCount < 5; failureCount += 1) {
    sockets.at(-1).onclose({ code: 1006 });
    jest.runOnlyPendingTimers();
  }

  sockets.at(-1).onmessage({ data: '{"cursor":7}' });
  sockets.at(-1).onclose({ code: 1012 });
  jest.advanceTimersByTime(2000);

  expect(sockets).toHaveLength(7);
});

it('reports a rejected token instead of reconnecting', () => {
  const { sockets, listener } = openSocket();

  sockets[0].onclose({ code: 4401 });
  jest.runAllTimers();

  expect(listener.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('cancels a scheduled reconnection on close', () => {
  const { sockets, changeSocket } = openSocket();
  sockets[0].onclose({ code: 1006 });

  changeSocket.close();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
