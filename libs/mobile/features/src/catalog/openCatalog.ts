import type { KeyValueStore } from '@pinfold/services';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand';
import { ensureFormatVersion } from '../storage';
import { addReplacedCovers, applyChange } from './applyChange';
import type { Catalog, CatalogChange } from './Catalog';
import { readCatalogState, writeCatalogChange } from './catalogStorage';
import { getRemainingUndoChange, purgeLocalDeletions } from './undo';

export type CatalogOptions = Partial<Pick<Catalog, 'getTime' | 'createId'>>;

export function openCatalog(
  storage: KeyValueStore,
  { getTime = () => Date.now(), createId = () => createUuid() }: CatalogOptions = {},
): Catalog {
  ensureFormatVersion(storage);
  const store = createStore(() => readCatalogState(storage));

  function commit(requestedChange: CatalogChange, undoChange?: CatalogChange): void {
    const state = store.getState();
    const change = addReplacedCovers(state, requestedChange);
    writeCatalogChange(storage, change);
    store.setState({
      ...applyChange(state, change),
      undoChange: undoChange ?? getRemainingUndoChange(state.undoChange, change),
    });
  }

  const catalog = { store, commit, getTime, createId };
  purgeLocalDeletions(catalog);
  return catalog;
}
