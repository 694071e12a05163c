import {
  createThemedStyles,
  IconTile,
  shadows,
  spacing,
  Text,
  TextButton,
  type Action,
  type Glyph,
} from '@pinfold/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface MapHintProps {
  glyph: Glyph;
  title: string;
  description?: string;
  action?: Action;
}

/** Says why the map has no pins. */
export function MapHint({ glyph, title, description, action }: MapHintProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.hint}>
      <IconTile glyph={glyph} />
      <Text color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.message}>
        <Text variant="bodyStrong">{title}</Text>
        {description ? ` ${description}` : null}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: 20,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
