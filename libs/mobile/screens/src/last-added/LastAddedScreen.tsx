import { groupByDay } from '@pinfold/domain';
import { useLocations } from '@pinfold/features/catalog';
import { EmptyState } from '@pinfold/ui';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactElement } from 'react';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';
import { LocationListScreen } from '../location-list/LocationListScreen';
import { useShowMap } from '../navigation/useShowMap';

export function LastAddedScreen(): ReactElement {
  const locations = useValueWhileFocused(useLocations());
  const sections = useMemo(() => groupByDay(locations), [locations]);
  const showMap = useShowMap();

  return (
    <LocationListScreen
      title="Last Added"
      sections={sections}
      emptyState={
        <EmptyState
          glyph={Clock}
          title="Nothing added yet"
          description="The places you save appear here, newest first."
          action={{ label: 'Open the map', onPress: showMap }}
        />
      }
    />
  );
}
