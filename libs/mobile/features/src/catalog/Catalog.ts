import type { Category, Location, Photo } from '@pinfold/domain';
import type { StoreApi } from 'zustand';

/** The account that the catalog last synced with, and how far its change feed has been read. */
export interface SyncCheckpoint {
  accountId: string | null;
  cursor: number;
}

/** Records to store and to purge, all or nothing. */
export interface CatalogChange {
  locations?: readonly Location[];
  categories?: readonly Category[];
  photos?: readonly Photo[];
  purgedLocationIds?: readonly string[];
  purgedCategoryIds?: readonly string[];
  purgedPhotoIds?: readonly string[];
  checkpoint?: SyncCheckpoint;
  replacementCategoryIds?: CatalogState['replacementCategoryIds'];
}

/** Immutable. The maps include soft-deleted records; see the selectors for the live ones. */
export interface CatalogState {
  locations: ReadonlyMap<string, Location>;
  categories: ReadonlyMap<string, Category>;
  photos: ReadonlyMap<string, Photo>;
  checkpoint: SyncCheckpoint;
  /** For each duplicate category that sync has dropped since start-up, the id of the one it kept. */
  replacementCategoryIds: ReadonlyMap<string, string>;
  /** Storage keys whose values failed to load. Those values stay in storage. */
  unreadableKeys: readonly string[];
  /** The change that Undo would commit; null unless Undo is on offer. */
  undoChange: CatalogChange | null;
}

export interface Catalog {
  store: StoreApi<CatalogState>;
  /**
   * Stores `change`, then publishes it together with `undoChange`. It also purges each photo that
   * its location no longer names. Throws `StorageWriteError`, with the state unchanged.
   */
  commit: (change: CatalogChange, undoChange?: CatalogChange) => void;
  getTime: () => number;
  createId: () => string;
}
