import {
  groupByDay,
  sortByDistance,
  sortByName,
  type Coordinates,
  type Location,
  type LocationSortOrder,
} from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { useSetting } from '@pinfold/features/settings';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useWrite } from '../hooks/useWrite';
import type { LocationSection } from '../location-list/listItems';
import { usePositionRequest } from '../permissions/usePositionRequest';

interface SortedSections {
  sections: LocationSection[];
  sortOrder: LocationSortOrder;
  setSortOrder: (sortOrder: LocationSortOrder) => void;
  /** The device's position while the list is sorted by distance from it; otherwise null. */
  origin: Coordinates | null;
  isLocating: boolean;
  positionSheet: ReactElement;
}

/** Sorts by the `locationSortOrder` setting. Without a position, distance falls back to name. */
export function useSortedSections(locations: readonly Location[]): SortedSections {
  const { settings } = useFeatures();
  const runWrite = useWrite();
  const sortOrder = useSetting('locationSortOrder');
  const { requestPosition, isLocating, positionSheet } = usePositionRequest();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const isPositionNeeded = sortOrder === 'distance' && locations.length > 0;
  const origin = isPositionNeeded ? position : null;

  function setSortOrder(locationSortOrder: LocationSortOrder): void {
    runWrite(() => settings.updateValues({ locationSortOrder }));
  }

  const handlePosition = useEffectEvent((coordinates: Coordinates | null) => {
    setPosition(coordinates);
    if (coordinates === null && settings.store.getState().locationSortOrder === 'distance') {
      setSortOrder('name');
    }
  });

  useEffect(() => {
    if (isPositionNeeded) {
      void requestPosition().then((coordinates) => handlePosition(coordinates));
    }
  }, [isPositionNeeded, requestPosition]);

  const sections = useMemo(() => {
    if (origin) {
      return [{ locations: sortByDistance(locations, origin) }];
    }
    return sortOrder === 'date' ? groupByDay(locations) : [{ locations: sortByName(locations) }];
  }, [locations, sortOrder, origin]);

  return {
    sections,
    sortOrder,
    setSortOrder,
    origin,
    isLocating: isLocating && isPositionNeeded && origin === null,
    positionSheet,
  };
}
