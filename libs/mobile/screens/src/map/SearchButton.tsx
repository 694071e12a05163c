import {
  createThemedStyles,
  Icon,
  MAX_BAR_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@pinfold/ui';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { SEARCH_LABEL } from '../search/searchLabel';

/** Looks like the search field of the screen that it opens. */
export function SearchButton(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Search')} style={styles.button}>
      <Icon glyph={Search} color="textSecondary" />
      <Text
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {SEARCH_LABEL}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.field + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  label: { flex: 1 },
}));
