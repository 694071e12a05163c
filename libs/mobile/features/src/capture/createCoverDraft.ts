import type { CoverFile } from '@pinfold/domain';
import type { TemporaryImage } from '@pinfold/services';
import { createStore, type StoreApi } from 'zustand';
import type { CaptureDependencies } from './CaptureDependencies';
import {
  discardImport,
  importImage,
  importPickedImage,
  type ImageErrorCode,
  type ImageImport,
} from './imageImport';

export interface CoverDraftState {
  /** The cover to save; null for none, undefined to keep the stored one. */
  cover: CoverFile | null | undefined;
  isImporting: boolean;
  errorCode: ImageErrorCode | null;
}

/** An editor's unsaved cover. It owns the cover's files, and the latest choice wins. */
export interface CoverDraft {
  store: StoreApi<CoverDraftState>;
  pickImage: () => void;
  takePhoto: () => void;
  dropImage: (image: TemporaryImage) => void;
  reportDropError: () => void;
  removeCover: () => void;
  /** Resolves with false if an import that it waited for failed, or if the draft was closed. */
  waitForImport: () => Promise<boolean>;
  /** Passes the cover's files to the catalog, once a saved location names them. */
  releaseCover: () => void;
  /** Deletes the cover unless it was released, and the result of any import in progress. */
  close: () => void;
}

export function createCoverDraft(
  dependencies: CaptureDependencies,
  initialCover: CoverDraftState['cover'],
): CoverDraft {
  const store = createStore<CoverDraftState>(() => ({
    cover: initialCover,
    isImporting: false,
    errorCode: null,
  }));
  let ownedCover = initialCover;
  let latestImport: Promise<ImageImport> | null = null;
  let isClosed = false;

  function replaceCover(cover: CoverFile | null): void {
    if (ownedCover) {
      void dependencies.coverFiles.deleteCover(ownedCover.id);
    }
    ownedCover = cover;
    latestImport = null;
    store.setState({ cover, isImporting: false, errorCode: null });
  }

  async function applyImport(pendingImport: Promise<ImageImport>): Promise<void> {
    latestImport = pendingImport;
    store.setState({ isImporting: true, errorCode: null });
    const result = await pendingImport;
    if (latestImport !== pendingImport) {
      await discardImport(dependencies, result);
    } else if (result.status === 'imported') {
      replaceCover(result.cover);
    } else {
      latestImport = null;
      const errorCode = result.status === 'failed' ? result.errorCode : null;
      store.setState({ isImporting: false, errorCode });
    }
  }

  async function waitForImport(): Promise<boolean> {
    const wasImporting = latestImport !== null;
    while (latestImport !== null) {
      await latestImport;
    }
    return !isClosed && !(wasImporting && store.getState().errorCode !== null);
  }

  return {
    store,
    pickImage: () => void applyImport(importPickedImage(dependencies, 'pickImage')),
    takePhoto: () => void applyImport(importPickedImage(dependencies, 'takePhoto')),
    dropImage: (image) => void applyImport(importImage(dependencies, image)),
    reportDropError: () => store.setState({ errorCode: 'unreadable' }),
    removeCover: () => replaceCover(null),
    waitForImport,
    releaseCover: () => {
      ownedCover = null;
    },
    close: () => {
      isClosed = true;
      replaceCover(null);
    },
  };
}
