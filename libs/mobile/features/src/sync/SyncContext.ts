import type { AccountApi, ApiClient } from '@pinfold/api-client';
import type { AppServices } from '@pinfold/services';
import type { StoreApi } from 'zustand';
import type { Account } from '../account';
import type { Catalog } from '../catalog';
import type { CoverFiles } from '../photos';
import type { Settings } from '../settings';
import type { SyncActivity } from './syncActivity';

export interface SyncDependencies {
  services: Pick<AppServices, 'network' | 'lifecycle' | 'photoFiles'>;
  apiClient: ApiClient;
  account: Account;
  catalog: Catalog;
  settings: Settings;
  coverFiles: CoverFiles;
}

/** What the parts of sync share from a sign-in until the sign-out. */
export interface SyncContext extends SyncDependencies {
  api: AccountApi;
  deviceId: string;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  activity: StoreApi<SyncActivity>;
  /** One entry for each view that waits for a cover's file. */
  coverRequests: ReadonlySet<{ photoId: string }>;
}
