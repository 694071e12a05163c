import { createThemedStyles, radii, shadows, spacing, useColors } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DraftCoverImage } from '../location-editor/cover/DraftCoverImage';
import { PositionErrorTile } from '../permissions/PositionErrorSheet';
import { LOCATING_LABEL, type PendingCapture } from './captureTexts';

export function CaptureIllustration({ capture }: { capture: PendingCapture }): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  if (capture.cover === null) {
    return <PositionErrorTile />;
  }
  return (
    <View style={styles.frame}>
      <DraftCoverImage cover={capture.cover} style={StyleSheet.absoluteFill} />
      {capture.step === 'locating' && (
        <View accessible role="progressbar" aria-label={LOCATING_LABEL} style={styles.spinner}>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  spinner: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
