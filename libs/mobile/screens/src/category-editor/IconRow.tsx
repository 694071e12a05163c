import {
  createThemedStyles,
  Icon,
  radii,
  spacing,
  Touchable,
  type CategoryIcon,
} from '@pinfold/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useGridLayout } from './useGridLayout';

interface IconRowProps {
  icons: readonly CategoryIcon[];
  /** Undefined unless this row has the selected icon, so that the other rows do not render again. */
  selection?: { icon: CategoryIcon; colorHex: string };
  onSelect: (iconKey: string) => void;
}

export const IconRow = memo(function IconRow({
  icons,
  selection,
  onSelect,
}: IconRowProps): ReactElement {
  const styles = useStyles();
  const { gap, cellSize } = useGridLayout();
  const glyphSize = Math.floor(cellSize / 2);

  return (
    <View style={[styles.row, { gap, paddingBottom: Math.min(gap, spacing.sm) }]}>
      {icons.map((icon, columnIndex) => {
        const isSelected = icon === selection?.icon;
        return (
          <Touchable
            key={columnIndex}
            role="radio"
            aria-label={icon.label}
            aria-checked={isSelected}
            onPress={() => onSelect(icon.key)}
            style={[
              styles.cell,
              { width: cellSize, height: cellSize },
              isSelected && {
                backgroundColor: selection.colorHex,
                borderColor: selection.colorHex,
              },
            ]}
          >
            <Icon glyph={icon.glyph} size={glyphSize} color={isSelected ? 'onAccent' : 'text'} />
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  cell: {
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
