import type { Coordinates } from '@pinfold/domain';
import { useDisplayCategory } from '@pinfold/features/catalog';
import { spacing, useScreenLayout } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PositionMap } from '../../components/PositionMap';
import { SimilarLocationNotice } from '../../components/SimilarLocationNotice';
import { CoordinateButton } from '../CoordinateButton';
import type { LocationForm } from '../useLocationForm';

const MAP_HEIGHTS = { phone: 168, tablet: 280 };
const COORDINATE_LABEL_INSET = 36;

interface PositionFieldProps {
  form: LocationForm;
  isNewLocation: boolean;
}

export function PositionField({ form, isNewLocation }: PositionFieldProps): ReactElement {
  const { isTablet } = useScreenLayout();
  const [latitude, longitude, categoryId] = useWatch({
    control: form.control,
    name: ['latitude', 'longitude', 'categoryId'],
  });
  const category = useDisplayCategory(categoryId);
  const coordinates = { latitude, longitude };

  function movePin(position: Coordinates): void {
    form.setValue('latitude', position.latitude, { shouldDirty: true });
    form.setValue('longitude', position.longitude, { shouldDirty: true });
  }

  return (
    <View style={styles.field}>
      <PositionMap
        coordinates={coordinates}
        category={category}
        attributionInset={COORDINATE_LABEL_INSET}
        onCoordinatesChange={movePin}
        style={{ height: isTablet ? MAP_HEIGHTS.tablet : MAP_HEIGHTS.phone }}
      >
        <View style={styles.overlay}>
          <CoordinateButton coordinates={coordinates} hint="drag to adjust" onChange={movePin} />
        </View>
      </PositionMap>
      {isNewLocation && <SimilarLocationNotice coordinates={coordinates} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
});
