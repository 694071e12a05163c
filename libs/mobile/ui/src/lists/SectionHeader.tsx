import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from '../typography';

interface SectionHeaderProps {
  title: string;
  /** Omits the side padding, above rows that are not inside a card. */
  isFlush?: boolean;
  /** Text buttons that act on the section. */
  children?: ReactNode;
}

export function SectionHeader({ title, isFlush, children }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, !children && styles.titleOnly, !isFlush && styles.inset]}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  // Buttons bring the same height through their touch targets.
  titleOnly: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
