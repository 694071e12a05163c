import { CATEGORY_COLORS, findCategoryColor, type CategoryColor } from '@pinfold/domain';
import { Icon, radii, spacing, Touchable } from '@pinfold/ui';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SelectionLabel } from './SelectionLabel';
import { splitIntoRows } from './splitIntoRows';
import { useGridLayout } from './useGridLayout';

interface ColorPaletteProps {
  selectedColorHex: string;
  onSelect: (colorHex: string) => void;
}

export const ColorPalette = memo(function ColorPalette({
  selectedColorHex,
  onSelect,
}: ColorPaletteProps): ReactElement {
  const { columnCount, gap } = useGridLayout();
  const selectedColor = findCategoryColor(selectedColorHex);

  function renderSwatch(color: CategoryColor): ReactElement {
    const isSelected = color === selectedColor;
    return (
      <Touchable
        key={color.name}
        role="radio"
        aria-label={color.name}
        aria-checked={isSelected}
        onPress={() => onSelect(color.colorHex)}
        style={styles.target}
      >
        <View style={[styles.ring, isSelected && { borderColor: color.colorHex }]}>
          <View style={[styles.swatch, { backgroundColor: color.colorHex }]}>
            {isSelected && <Icon glyph={Check} color="onAccent" />}
          </View>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Colour" style={styles.palette}>
      <SelectionLabel label="Colour" selectedName={selectedColor?.name ?? selectedColorHex} />
      {splitIntoRows(CATEGORY_COLORS, columnCount).map((colors, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {colors.map(renderSwatch)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  palette: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  target: { flex: 1, alignItems: 'center' },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
