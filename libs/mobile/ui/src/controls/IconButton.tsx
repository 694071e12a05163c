import type { ReactElement } from 'react';
import { createThemedStyles, radii, shadows, type ColorRole } from '../theme';
import { Icon, type Glyph } from '../typography';
import type { Action } from './Button';
import { Touchable } from './Touchable';

const ICON_BY_VARIANT = {
  plain: { size: 24, color: 'primary' },
  floating: { size: 22, color: 'text' },
  prominent: { size: 28, color: 'onPrimary' },
} satisfies Record<string, { size: number; color: ColorRole }>;

interface IconButtonProps extends Action {
  glyph: Glyph;
  /** `plain` ends a top bar; `floating` and `prominent` sit above a map or a photo. */
  variant?: keyof typeof ICON_BY_VARIANT;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  glyph,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon glyph={glyph} {...ICON_BY_VARIANT[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center' },
  plain: { alignItems: 'flex-end' },
  floating: {
    width: 46,
    height: 46,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  prominent: {
    width: 58,
    height: 58,
    borderRadius: 20,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
