import { formatCoordinates } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { useSetting } from '@pinfold/features/settings';
import { IconTile, RowContent, spacing } from '@pinfold/ui';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoordinateFormatControl } from '../components/CoordinateFormatControl';
import { useWrite } from '../hooks/useWrite';

const EXAMPLE_COORDINATES = { latitude: 38.7063, longitude: -9.1447 };

export function CoordinateFormatRow(): ReactElement {
  const { settings } = useFeatures();
  const runWrite = useWrite();
  const format = useSetting('coordinateFormat');

  return (
    <>
      <RowContent
        title="Coordinate format"
        subtitle={formatCoordinates(EXAMPLE_COORDINATES, format)}
        leading={<IconTile glyph={Crosshair} />}
      />
      <View style={styles.control}>
        <CoordinateFormatControl
          format={format}
          onChange={(coordinateFormat) =>
            runWrite(() => settings.updateValues({ coordinateFormat }))
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ control: { paddingHorizontal: 14, paddingBottom: spacing.md } });
