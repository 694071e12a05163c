import type { Location } from '@pinfold/domain';
import type { Unsubscribe } from '@pinfold/services';
import type { Catalog } from './Catalog';
import { selectLocations } from './selectors';

/** Reports each location that the user adds on this device, and none that sync adds. */
export function watchCreatedLocations(
  catalog: Catalog,
  onCreate: (location: Location) => void,
): Unsubscribe {
  return catalog.store.subscribe((state, previousState) => {
    // A map keeps insertion order, so a new record is its last.
    const location = selectLocations(state).at(-1);
    const isNew = location !== undefined && !previousState.locations.has(location.id);
    if (isNew && (location.syncState === 'local' || location.syncState === 'pending')) {
      onCreate(location);
    }
  });
}
