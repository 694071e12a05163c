export type Unsubscribe = () => void;

export interface NetworkState {
  isOnline: boolean;
  isMetered: boolean;
}

export interface NetworkMonitor {
  /** Returns the same object until the state changes. */
  getState: () => NetworkState;
  subscribe: (listener: (state: NetworkState) => void) => Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground: (listener: () => void) => Unsubscribe;
}

export interface Links {
  /** Rejects if no app can open `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Returns the link that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports links that arrive while the app is running. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}

export interface Clipboard {
  readText: () => Promise<string>;
  writeText: (text: string) => void;
}

export interface Haptics {
  playLightImpact: () => void;
}
