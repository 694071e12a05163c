import { formatCount, UNCATEGORIZED, type Location } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { deleteLocations, findLiveRecord, updateLocations } from '@pinfold/features/catalog';
import { useServices } from '@pinfold/services';
import { useUndoableWrite } from '../hooks/useWrite';

interface BulkActions {
  isEveryFavorite: boolean;
  moveToCategory: (categoryId: string | null) => void;
  toggleFavorites: () => void;
  deleteSelection: () => void;
}

export function useBulkActions(
  locations: readonly Location[],
  onComplete: () => void,
): BulkActions {
  const { catalog } = useFeatures();
  const { haptics } = useServices();
  const runUndoableWrite = useUndoableWrite();
  const isEveryFavorite = locations.length > 0 && locations.every(({ isFavorite }) => isFavorite);

  function runAction(outcome: string, write: (locationIds: string[]) => void): void {
    const message = `${formatCount(locations.length, 'place')} ${outcome}`;
    if (runUndoableWrite(message, () => write(locations.map(({ id }) => id)))) {
      haptics.playLightImpact();
      onComplete();
    }
  }

  function moveToCategory(categoryId: string | null): void {
    const { name } =
      findLiveRecord(catalog.store.getState().categories, categoryId) ?? UNCATEGORIZED;
    runAction(`moved to ${name}`, (ids) => updateLocations(catalog, ids, { categoryId }));
  }

  function toggleFavorites(): void {
    const outcome = isEveryFavorite ? 'removed from Favourites' : 'added to Favourites';
    runAction(outcome, (ids) => updateLocations(catalog, ids, { isFavorite: !isEveryFavorite }));
  }

  function deleteSelection(): void {
    runAction('deleted', (ids) => deleteLocations(catalog, ids));
  }

  return { isEveryFavorite, moveToCategory, toggleFavorites, deleteSelection };
}
