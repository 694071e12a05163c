import { hasStatus, type AccountApi, type ApiClient, type Session } from '@pinfold/api-client';
import type { AppServices } from '@pinfold/services';
import { createStore, type StoreApi } from 'zustand';
import type { Catalog } from '../catalog';
import type { Settings } from '../settings';
import { tryWrite } from '../storage';
import { clearCatalog, relinkCatalog } from './catalogLink';
import { openCredentials, type Credentials } from './credentials';

export interface SignedInState {
  status: 'signedIn';
  session: Session;
  deviceId: string;
}

/** `unavailable`: the secure store did not open, so the session and `deviceId` are unknown. */
export type AccountState = { status: 'loading' | 'unavailable' | 'signedOut' } | SignedInState;

export type LocalRecordsChoice = 'keep' | 'remove';

export interface Account {
  store: StoreApi<AccountState>;
  /** Opens the secure store unless it is open already. Never rejects. */
  loadSession: () => Promise<void>;
  /** Throws `StorageWriteError`, and then stays signed out. */
  signIn: (session: Session, localRecords?: LocalRecordsChoice) => void;
  /** Forgets the token on this device, and keeps the catalog with its pending edits. */
  signOut: () => void;
  signOutEverywhere: () => Promise<void>;
  /** Deletes the account on the server, and keeps the catalog as a local one. */
  deleteAccount: () => Promise<void>;
}

interface AccountDependencies extends Pick<AppServices, 'openSecureStore'> {
  apiClient: ApiClient;
  catalog: Catalog;
  settings: Settings;
}

export function openAccount({
  openSecureStore,
  apiClient,
  catalog,
  settings,
}: AccountDependencies): Account {
  const store = createStore<AccountState>(() => ({ status: 'loading' }));
  let credentials: Credentials | undefined;
  let loading: Promise<void> | undefined;

  function isCatalogLinkedTo({ accountId }: Session): boolean {
    return catalog.store.getState().checkpoint.accountId === accountId;
  }

  async function readCredentials(): Promise<void> {
    credentials = openCredentials(await openSecureStore(), catalog.createId);
    const session = credentials.readSession();
    if (session && isCatalogLinkedTo(session)) {
      store.setState({ status: 'signedIn', session, deviceId: credentials.deviceId });
    } else {
      store.setState({ status: 'signedOut' });
    }
  }

  function loadSession(): Promise<void> {
    loading ??= readCredentials().catch(() => {
      loading = undefined;
      store.setState({ status: 'unavailable' });
    });
    return loading;
  }

  function linkCatalog(accountId: string | null): void {
    settings.updateValues({ lastSyncAt: null });
    relinkCatalog(catalog, accountId);
  }

  function signIn(session: Session, localRecords: LocalRecordsChoice = 'keep'): void {
    const { status } = store.getState();
    if (!credentials || status !== 'signedOut') {
      throw new Error(`signIn requires status "signedOut", got "${status}"`);
    }
    if (localRecords === 'remove') {
      clearCatalog(catalog);
    }
    if (!isCatalogLinkedTo(session)) {
      linkCatalog(session.accountId);
    }
    credentials.writeSession(session);
    store.setState({ status: 'signedIn', session, deviceId: credentials.deviceId });
  }

  function signOut(): void {
    credentials?.removeSession();
    store.setState({ status: 'signedOut' }, true);
  }

  async function signOutAfterRequest(
    sendRequest: (api: AccountApi) => Promise<void>,
  ): Promise<void> {
    const state = store.getState();
    if (state.status !== 'signedIn') {
      throw new Error(`an account request requires status "signedIn", got "${state.status}"`);
    }
    try {
      await sendRequest(apiClient.createAccountApi(state.session.token));
    } catch (error) {
      if (hasStatus(error, 401)) {
        signOut();
      }
      throw error;
    }
    signOut();
  }

  async function deleteAccount(): Promise<void> {
    await signOutAfterRequest((api) => api.deleteAccount());
    // If storage is full, the next sign-in relinks the catalog.
    tryWrite(() => linkCatalog(null));
  }

  return {
    store,
    loadSession,
    signIn,
    signOut,
    signOutEverywhere: () => signOutAfterRequest((api) => api.revokeToken()),
    deleteAccount,
  };
}
