import type { ChangeNotice, SocketAuthentication } from './apiTypes';
import { getBackoffDelayMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export type Socket = Pick<
  InstanceType<typeof WebSocket>,
  'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'
>;
export type SocketFactory = (url: string) => Socket;

export interface ChangeListener {
  /** Called after each connection and each write to the account, in no guaranteed order. */
  onCursor: (cursor: number) => void;
  /** The token is not valid, and the socket stays closed. */
  onUnauthorized: () => void;
}

export interface ChangeSocket {
  /** Replaces the connection, which a suspension or a network change can break without an event. */
  reconnect: () => void;
  close: () => void;
}

export function openChangeSocket(
  createSocket: () => Socket,
  authentication: SocketAuthentication,
  { onCursor, onUnauthorized }: ChangeListener,
): ChangeSocket {
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function close(): void {
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onmessage = null;
      socket.onclose = null;
      socket.onopen = null;
      socket.close();
      socket = undefined;
    }
  }

  function reconnect(): void {
    close();
    socket = createSocket();
    socket.onopen = () => socket?.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onCursor((JSON.parse(data) as ChangeNotice).cursor);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized();
        return;
      }
      failureCount += 1;
      reconnectTimer = setTimeout(reconnect, getBackoffDelayMs(failureCount));
    };
  }

  reconnect();
  return { reconnect, close };
}
