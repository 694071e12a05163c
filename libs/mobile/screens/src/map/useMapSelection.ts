import {
  UNCATEGORIZED,
  type DisplayCategory,
  type Location,
  type MapCatalog,
} from '@pinfold/domain';
import type { PointOfInterest } from '@pinfold/services';
import { useCallback, useMemo, useState } from 'react';
import type { MapTarget } from '../navigation/routes';

type Selection =
  | MapTarget
  | { kind: 'coincident'; locationIds: ReadonlySet<string> }
  | { kind: 'pointOfInterest'; pointOfInterest: PointOfInterest };

/** What is selected, as it is in the catalog now. */
export interface SelectedRecords {
  location?: Location;
  /** The category that the map was fitted to, or that of `location`. */
  category?: DisplayCategory;
  /** Two or more locations that no zoom separates. */
  coincidentLocations?: readonly Location[];
  pointOfInterest?: PointOfInterest;
}

export interface MapSelection extends SelectedRecords {
  hasCard: boolean;
  setSelection: (selection: Selection) => void;
  clearSelection: () => void;
}

function resolveSelection(selection: Selection, catalog: MapCatalog): SelectedRecords {
  const { locations, categoriesById } = catalog;
  switch (selection.kind) {
    case 'location': {
      const location = locations.find(({ id }) => id === selection.locationId);
      const category =
        location &&
        (categoriesById.get(location.categoryId) ?? categoriesById.get(UNCATEGORIZED.id));
      return { location, category };
    }
    case 'category':
      return { category: categoriesById.get(selection.categoryId) };
    case 'coincident': {
      const coincidentLocations = catalog.visibleLocations.filter(({ id }) =>
        selection.locationIds.has(id),
      );
      return coincidentLocations.length > 1 ? { coincidentLocations } : {};
    }
    case 'pointOfInterest':
      return { pointOfInterest: selection.pointOfInterest };
  }
}

export function useMapSelection(catalog: MapCatalog): MapSelection {
  const [selection, setSelection] = useState<Selection | null>(null);
  const clearSelection = useCallback(() => setSelection(null), []);
  const records = useMemo(
    () => (selection ? resolveSelection(selection, catalog) : {}),
    [selection, catalog],
  );

  // Hiding a category ends a selection in it. One made while it was hidden stays, to offer Show.
  const [visibleSelection, setVisibleSelection] = useState<Selection | null>(null);
  const isVisible = records.category?.isVisibleOnMap;
  if (isVisible === true && visibleSelection !== selection) {
    setVisibleSelection(selection);
  } else if (isVisible === false && visibleSelection === selection) {
    clearSelection();
  }

  const hasCard = Boolean(
    records.location ?? records.coincidentLocations ?? records.pointOfInterest,
  );
  return { ...records, hasCard, setSelection, clearSelection };
}
