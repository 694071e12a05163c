import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable, type TouchableProps } from '../controls';
import { useSnackbarClearance } from '../feedback';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  type ColorRole,
} from '../theme';
import { Icon, Text, type Glyph } from '../typography';
import { ScreenFocusContext } from './ScreenFocusContext';
import { useScreenLayout } from './useScreenLayout';

interface BottomBarProps {
  role: 'tablist' | 'toolbar';
  children: ReactNode;
}

/** The tab bar, or the toolbar that replaces it while rows are selected. */
export function BottomBar({ role, children }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { gutter } = useScreenLayout();
  useSnackbarClearance(useContext(ScreenFocusContext));

  return (
    <View
      role={role}
      style={[styles.bar, { paddingBottom: bottom, paddingHorizontal: gutter - spacing.lg }]}
    >
      {children}
    </View>
  );
}

interface BottomBarItemProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-selected' | 'disabled'
> {
  label: string;
  glyph: Glyph;
  color: ColorRole;
}

export function BottomBarItem({
  label,
  glyph,
  color,
  ...touchableProps
}: BottomBarItemProps): ReactElement {
  const styles = useStyles();
  const isSelected = touchableProps['aria-selected'];

  return (
    <Touchable aria-label={label} style={styles.item} {...touchableProps}>
      <View style={styles.iconFrame}>
        {isSelected && <View style={styles.selectionPill} />}
        <Icon glyph={glyph} size={22} color={color} />
      </View>
      <Text
        variant="barLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, isSelected === false && styles.unselectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  item: { flex: 1, minHeight: sizes.tabBar, alignItems: 'center', gap: 2, paddingTop: spacing.xs },
  iconFrame: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center' },
  label: { paddingHorizontal: 2 },
  unselectedLabel: { fontFamily: typography.body.fontFamily },
  selectionPill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
