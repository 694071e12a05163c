import { formatCoordinates } from '@pinfold/domain';
import { useSetting } from '@pinfold/features/settings';
import type { PointOfInterest } from '@pinfold/services';
import { Button, IconTile, Text, useAnnouncement, useIsCompactWidth } from '@pinfold/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { LocationDraft } from '../../navigation/routes';
import { cardStyles, MIN_PICTURE_CARD_WIDTH } from './cardStyles';
import { CloseButton } from './CloseButton';

interface PointOfInterestPreviewProps {
  pointOfInterest: PointOfInterest;
  onAdd: (draft: LocationDraft) => void;
  onClose: () => void;
}

export function PointOfInterestPreview({
  pointOfInterest: { coordinates, ...fields },
  onAdd,
  onClose,
}: PointOfInterestPreviewProps): ReactElement {
  const coordinateFormat = useSetting('coordinateFormat');
  const hasPicture = !useIsCompactWidth(MIN_PICTURE_CARD_WIDTH);
  useAnnouncement(`${fields.name} selected`);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={cardStyles.content}>
      <View style={cardStyles.summary}>
        {hasPicture && <IconTile glyph={MapPin} size={52} />}
        <View style={cardStyles.text}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {fields.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatCoordinates(coordinates, coordinateFormat)}
          </Text>
        </View>
        <CloseButton onPress={onClose} />
      </View>
      <Button
        label="Add to my locations"
        glyph={Plus}
        onPress={() => onAdd({ ...fields, ...coordinates, source: 'mapPlace' })}
      />
    </ScrollView>
  );
}
