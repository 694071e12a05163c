import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type Action } from '../controls';
import { useScreenLayout } from '../layout/useScreenLayout';
import { spacing } from '../theme';
import { IconTile, Text, type Glyph, type Tone } from '../typography';

const MESSAGE_WIDTH = 290;

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  description: string;
  tone?: Tone;
  action?: Action;
}

/** Fills the space of content that is empty or failed, and offers the next step. */
export function EmptyState({
  glyph,
  title,
  description,
  tone,
  action,
}: EmptyStateProps): ReactElement {
  const { isCompactHeight } = useScreenLayout();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.container, isCompactHeight && styles.compactContainer]}>
      <IconTile glyph={glyph} size={isCompactHeight ? 64 : 88} tone={tone} />
      <View style={[styles.message, { maxWidth: MESSAGE_WIDTH * fontScale }]}>
        <Text role="heading" variant="heading" style={styles.centeredText}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centeredText}>
          {description}
        </Text>
      </View>
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: spacing.xxl,
  },
  compactContainer: { gap: spacing.lg, paddingVertical: spacing.lg },
  message: { gap: spacing.xs },
  centeredText: { textAlign: 'center' },
  action: { paddingHorizontal: spacing.xl },
});
