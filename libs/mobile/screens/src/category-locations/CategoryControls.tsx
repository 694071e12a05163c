import type { LocationSortOrder } from '@pinfold/domain';
import { Button, Notice, SegmentedControl, spacing, type Option } from '@pinfold/ui';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOCATING_LABEL } from '../add-menu/captureTexts';

const SORT_OPTIONS: Option<LocationSortOrder>[] = [
  { value: 'name', label: 'Name' },
  { value: 'date', label: 'Date' },
  { value: 'distance', label: 'Distance' },
];

interface CategoryControlsProps {
  sortOrder: LocationSortOrder;
  isLocating: boolean;
  onSortOrderChange: (sortOrder: LocationSortOrder) => void;
  onShowOnMap: () => void;
  /** Undefined for Uncategorised. */
  onEdit?: () => void;
}

export function CategoryControls({
  sortOrder,
  isLocating,
  onSortOrderChange,
  onShowOnMap,
  onEdit,
}: CategoryControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        <Button
          label="Show on map"
          glyph={MapIcon}
          variant="tonal"
          onPress={onShowOnMap}
          style={styles.button}
        />
        {onEdit && (
          <Button
            label="Edit"
            glyph={Pencil}
            variant="tonal"
            onPress={onEdit}
            style={styles.button}
          />
        )}
      </View>
      <SegmentedControl
        label="Sort by"
        options={SORT_OPTIONS}
        selectedValue={sortOrder}
        onChange={onSortOrderChange}
      />
      {isLocating && <Notice tone="primary" glyph={LocateFixed} title={LOCATING_LABEL} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
