import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../theme';
import { Text } from '../typography';
import { useAnnouncement } from './useAnnouncement';

export function LoadingState({ label }: { label: string }): ReactElement {
  const colors = useColors();
  useAnnouncement(label);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="textSecondary">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
});
