import { useLocation } from '@pinfold/features/catalog';
import { BackButton, EmptyState, Screen, ScreenScrollView, TopBar } from '@pinfold/ui';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { StackScreenProps } from '../navigation/routes';
import { LocationDetail } from './LocationDetail';

export function LocationDetailScreen({
  route,
  navigation,
}: StackScreenProps<'LocationDetail'>): ReactElement {
  const location = useLocation(route.params.locationId);

  if (location) {
    return <LocationDetail location={location} />;
  }
  return (
    <Screen>
      <TopBar leading={<BackButton onPress={navigation.goBack} />} />
      <ScreenScrollView>
        <EmptyState
          glyph={MapPinOff}
          title="This place was deleted"
          description="It is no longer among your places."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
