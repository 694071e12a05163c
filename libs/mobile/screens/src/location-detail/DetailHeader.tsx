import type { CategoryStyle, Location } from '@pinfold/domain';
import { radii, Touchable } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { PositionMap } from '../components/PositionMap';
import { useCoverImage } from '../hooks/useCoverImage';
import { useAppNavigation } from '../navigation/routes';

interface DetailHeaderProps {
  location: Location;
  category: CategoryStyle;
  height: number;
}

/** The cover, or a map of the position until there is one to show. */
export function DetailHeader({ location, category, height }: DetailHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const coverImage = useCoverImage(location.coverPhotoId, 'full');

  if (coverImage === null) {
    return (
      <PositionMap
        coordinates={location}
        category={category}
        attributionInset={radii.sheet}
        style={[styles.map, { height }]}
      />
    );
  }
  return (
    <Touchable
      aria-label="View cover photo"
      onPress={() => navigation.navigate('CoverViewer', { locationId: location.id })}
    >
      <Image style={{ height }} {...coverImage} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: 0 } });
