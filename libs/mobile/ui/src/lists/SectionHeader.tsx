import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Text } from '../typography';

interface SectionHeaderProps {
  title: string;
  /** Text buttons that act on the section. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
});
