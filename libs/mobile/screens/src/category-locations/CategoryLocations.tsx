import {
  formatDistance,
  getDistanceMeters,
  type Coordinates,
  type DisplayCategory,
  type Location,
} from '@pinfold/domain';
import { useLocationsByCategory } from '@pinfold/features/catalog';
import { BackButton, CategoryTile, EmptyState, getCategoryIcon, TextButton } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';
import { LocationListScreen } from '../location-list/LocationListScreen';
import { useAppNavigation } from '../navigation/routes';
import { useShowMap } from '../navigation/useShowMap';
import { CategoryControls } from './CategoryControls';
import { useSortedSections } from './useSortedSections';

const NO_LOCATIONS: readonly Location[] = [];

export function CategoryLocations({ category }: { category: DisplayCategory }): ReactElement {
  const navigation = useAppNavigation();
  const showMap = useShowMap();
  const categoryId = category.id;
  const locations = useValueWhileFocused(useLocationsByCategory().get(categoryId) ?? NO_LOCATIONS);
  const { sections, sortOrder, setSortOrder, origin, isLocating, positionSheet } =
    useSortedSections(locations);
  const openEditor =
    categoryId === null ? undefined : () => navigation.navigate('CategoryEditor', { categoryId });

  return (
    <>
      <LocationListScreen
        title={category.name}
        titleTile={<CategoryTile category={category} size={52} />}
        sections={sections}
        getSubtitle={origin ? (location) => formatDistanceSubtitle(location, origin) : undefined}
        barLeading={<BackButton onPress={navigation.goBack} />}
        barTrailing={
          openEditor && locations.length === 0 && <TextButton label="Edit" onPress={openEditor} />
        }
        listControls={
          <CategoryControls
            sortOrder={sortOrder}
            isLocating={isLocating}
            onSortOrderChange={setSortOrder}
            onShowOnMap={() => showMap({ kind: 'category', categoryId })}
            onEdit={openEditor}
          />
        }
        emptyState={
          <EmptyState
            glyph={getCategoryIcon(category.iconKey).glyph}
            title="No places here"
            description={
              categoryId === null
                ? 'Places that you save without a category are listed here.'
                : 'Choose this category when you save a place, or move places into it.'
            }
            action={{ label: 'Open the map', onPress: showMap }}
          />
        }
      />
      {positionSheet}
    </>
  );
}

function formatDistanceSubtitle(location: Location, origin: Coordinates): string {
  const distance = formatDistance(getDistanceMeters(origin, location));
  return location.address === null ? distance : `${distance} · ${location.address}`;
}
