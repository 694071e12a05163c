import type { Location } from '@pinfold/domain';
import { useCallback, useMemo, useState } from 'react';
import { isLocationItem, type ListItem } from './listItems';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** In list order. A location that has left the list is no longer among them. */
  selectedLocations: Location[];
  isAllSelected: boolean;
  selectNone: () => void;
  selectAll: () => void;
  toggleLocation: (locationId: string) => void;
  endSelection: () => void;
}

export function useSelection(items: readonly ListItem[], locationCount: number): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const selectedLocations = useMemo(
    () =>
      selectedIds?.size ? items.filter(isLocationItem).filter(({ id }) => selectedIds.has(id)) : [],
    [items, selectedIds],
  );

  const toggleLocation = useCallback((locationId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(locationId)) {
        ids.add(locationId);
      }
      return ids;
    });
  }, []);

  return {
    selectedIds,
    selectedLocations,
    isAllSelected: selectedLocations.length === locationCount,
    selectNone: () => setSelectedIds(new Set()),
    selectAll: () => setSelectedIds(new Set(items.filter(isLocationItem).map(({ id }) => id))),
    toggleLocation,
    endSelection: useCallback(() => setSelectedIds(null), []),
  };
}
