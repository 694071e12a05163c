import type { Location } from '@pinfold/domain';
import { useDisplayCategory } from '@pinfold/features/catalog';
import { CheckMark, Icon, ListRow } from '@pinfold/ui';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocationSubtitle } from '../hooks/useLocationSubtitle';
import { LocationThumbnail } from './LocationThumbnail';

interface LocationRowProps {
  location: Location;
  /** Replaces the address. */
  subtitle?: string;
  /** Defined only while the list is in selection mode, where the row is a checkbox. */
  isSelected?: boolean;
  onPress: (locationId: string) => void;
  onLongPress?: (locationId: string) => void;
}

export const LocationRow = memo(function LocationRow({
  location,
  subtitle,
  isSelected,
  onPress,
  onLongPress,
}: LocationRowProps): ReactElement {
  const category = useDisplayCategory(location.categoryId);
  const positionText = useLocationSubtitle(location);
  // A default name already contains the address or the coordinates.
  const defaultSubtitle = location.name.endsWith(positionText) ? category.name : positionText;
  const { fontScale } = useWindowDimensions();

  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'checkbox'}
      isChecked={isSelected}
      title={location.name}
      subtitle={subtitle ?? defaultSubtitle}
      // Enlarged text gets more lines, so that as much of the name is shown.
      maxLineCount={Math.round(fontScale)}
      leading={
        <>
          {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
          <LocationThumbnail location={location} />
        </>
      }
      trailing={
        location.isFavorite && (
          <View role="img" aria-label="Favourite">
            <Icon glyph={Heart} size={18} color="favorite" isFilled />
          </View>
        )
      }
      onPress={() => onPress(location.id)}
      onLongPress={onLongPress && (() => onLongPress(location.id))}
    />
  );
});
