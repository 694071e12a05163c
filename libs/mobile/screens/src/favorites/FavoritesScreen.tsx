import { listFavorites } from '@pinfold/domain';
import { useLocations } from '@pinfold/features/catalog';
import { EmptyState } from '@pinfold/ui';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo, type ReactElement } from 'react';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';
import { LocationListScreen } from '../location-list/LocationListScreen';
import { useShowMap } from '../navigation/useShowMap';

export function FavoritesScreen(): ReactElement {
  const locations = useValueWhileFocused(useLocations());
  const sections = useMemo(() => [{ locations: listFavorites(locations) }], [locations]);
  const showMap = useShowMap();

  return (
    <LocationListScreen
      title="Favourites"
      sections={sections}
      emptyState={
        <EmptyState
          glyph={Heart}
          title="No favourites yet"
          description="Tap the heart on a place to keep it close at hand."
          action={{ label: 'Open the map', onPress: showMap }}
        />
      }
    />
  );
}
