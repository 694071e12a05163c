import { createFakeNetwork, type FakeServices } from '@pinfold/test/fakes';

/**
 * Returns a monitor that follows the browser's connection. While its state is offline, for whatever
 * reason, the page's requests fail and its sockets close.
 */
export function installNetwork(): FakeServices['network'] {
  const network = createFakeNetwork();
  const copyBrowserState = (): void => network.setState({ isOnline: navigator.onLine });
  copyBrowserState();
  addEventListener('online', copyBrowserState);
  addEventListener('offline', copyBrowserState);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (network.getState().isOnline) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const closeIfOffline = (): void => {
        if (!network.getState().isOnline) {
          this.close();
        }
      };
      this.addEventListener('close', network.subscribe(closeIfOffline));
      closeIfOffline();
    }
  };

  return network;
}
