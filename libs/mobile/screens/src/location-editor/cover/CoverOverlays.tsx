import {
  createThemedStyles,
  Icon,
  radii,
  spacing,
  Text,
  useAnnouncement,
  useColors,
} from '@pinfold/ui';
import ImageDown from 'lucide-react-native/icons/image-down';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

const PROGRESS_LABEL = 'Preparing the photo…';

export function ProgressOverlay(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(PROGRESS_LABEL);

  return (
    <View accessible role="progressbar" aria-label={PROGRESS_LABEL} style={styles.overlay}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="captionStrong" color="primary">
        {PROGRESS_LABEL}
      </Text>
    </View>
  );
}

export function DropOverlay(): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.overlay, styles.dropOverlay]}>
      <Icon glyph={ImageDown} color="primary" />
      <Text variant="captionStrong" color="primary">
        Drop to use as the cover
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    // Covers the dashed border too.
    inset: -1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  dropOverlay: { borderWidth: 2, borderColor: colors.primary, pointerEvents: 'none' },
}));
