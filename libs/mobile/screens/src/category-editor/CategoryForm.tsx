import type { CategoryFormValues } from '@pinfold/domain';
import { spacing, suggestIconKey, TextField } from '@pinfold/ui';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { ColorPalette } from './ColorPalette';
import { IconGrid } from './IconGrid';
import type { IconGridItem } from './iconGridItems';
import { PinPreview, PREVIEW_HEIGHTS } from './PinPreview';

interface CategoryFormProps {
  form: UseFormReturn<CategoryFormValues>;
  isNew: boolean;
}

export function CategoryForm({ form, isNew }: CategoryFormProps): ReactElement {
  const { control, setValue } = form;
  const { field: nameField, fieldState, formState } = useController({ control, name: 'name' });
  const [iconKey, colorHex] = useWatch({ control, name: ['iconKey', 'colorHex'] });
  const isIconSuggested = useRef(isNew);
  const list = useRef<FlashListRef<IconGridItem>>(null);
  const scrollOffset = useSharedValue(0);
  const nameError = fieldState.error?.message;

  // Save can be pressed while the name and its error are scrolled out of view.
  useEffect(() => {
    if (nameError) {
      list.current?.scrollToOffset({ offset: 0, animated: true });
    }
  }, [nameError, formState.submitCount]);

  function changeName(name: string): void {
    nameField.onChange(name);
    if (isIconSuggested.current) {
      setValue('iconKey', suggestIconKey(name), { shouldDirty: true });
    }
  }

  const selectColor = useCallback(
    (selectedColorHex: string) => {
      Keyboard.dismiss();
      setValue('colorHex', selectedColorHex, { shouldDirty: true });
    },
    [setValue],
  );

  const selectIcon = useCallback(
    (selectedIconKey: string) => {
      Keyboard.dismiss();
      isIconSuggested.current = false;
      setValue('iconKey', selectedIconKey, { shouldDirty: true });
    },
    [setValue],
  );

  return (
    <View style={styles.form}>
      <IconGrid
        listRef={list}
        category={{ iconKey, colorHex }}
        topInset={PREVIEW_HEIGHTS.collapsed + spacing.md}
        onSelect={selectIcon}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
      >
        <View style={styles.fields}>
          <TextField
            ref={nameField.ref}
            label="Name"
            placeholder="Cafés, Viewpoints, Summer trip…"
            value={nameField.value}
            errorMessage={nameError}
            autoFocus={isNew && !formState.defaultValues?.name}
            enterKeyHint="done"
            onChangeText={changeName}
            onBlur={nameField.onBlur}
          />
          <ColorPalette selectedColorHex={colorHex} onSelect={selectColor} />
        </View>
      </IconGrid>
      <PinPreview category={{ iconKey, colorHex }} scrollOffset={scrollOffset} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  fields: {
    gap: spacing.lg,
    paddingTop: PREVIEW_HEIGHTS.expanded + spacing.lg,
    paddingBottom: spacing.md,
  },
});
