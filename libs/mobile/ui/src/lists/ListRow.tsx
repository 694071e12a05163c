import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { createThemedStyles, spacing, useIsCompactWidth, type ColorRole } from '../theme';
import { Icon, Text } from '../typography';

export interface RowContentProps {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string;
  /** Lines after which the title and the subtitle are cut. By default they wrap. */
  maxLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Omits the side padding, for a row that is not inside a card. */
  isFlush?: boolean;
}

/** The layout of a row, without any interaction. */
export function RowContent({
  title,
  titleColor,
  subtitle,
  maxLineCount,
  leading,
  trailing,
  isFlush,
}: RowContentProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsCompactWidth();

  return (
    <View style={[styles.row, isFlush && styles.flushRow]}>
      {!isStacked && leading}
      <View style={styles.text}>
        {isStacked && <View style={styles.stackedLeading}>{leading}</View>}
        <Text
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={maxLineCount}
          style={styles.line}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={maxLineCount}
            style={styles.line}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export interface ListRowProps
  extends RowContentProps, Pick<PressableProps, 'role' | 'onLongPress'> {
  onPress: () => void;
  /** The state of a row whose role is checkbox or radio. */
  isChecked?: boolean;
}

/** A row that is one control. It ends in a chevron unless `trailing` is given. */
export function ListRow({
  role = 'button',
  isChecked,
  onPress,
  onLongPress,
  trailing = <Icon glyph={ChevronRight} size={18} color="controlBorder" />,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RowContent trailing={trailing} {...contentProps} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 63,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  flushRow: { paddingHorizontal: 0 },
  stackedLeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
  // Right-to-left text also starts beside the tile.
  line: { textAlign: 'left' },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
