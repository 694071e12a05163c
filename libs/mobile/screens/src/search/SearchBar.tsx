import { SearchField, spacing, TextButton, useScreenLayout } from '@pinfold/ui';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/routes';

/** The top of a search screen: its field, and Cancel. */
export function SearchBar(fieldProps: ComponentProps<typeof SearchField>): ReactElement {
  const navigation = useAppNavigation();
  const { gutter } = useScreenLayout();

  return (
    <View style={[styles.bar, { paddingHorizontal: gutter }]}>
      <View style={styles.field}>
        <SearchField variant="prominent" {...fieldProps} />
      </View>
      <TextButton label="Cancel" onPress={navigation.goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  field: { flex: 1 },
});
