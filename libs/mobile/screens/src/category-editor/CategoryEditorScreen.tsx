import type { Category } from '@pinfold/domain';
import { useServices } from '@pinfold/services';
import {
  BottomBar,
  EditorBar,
  KeyboardPadding,
  Screen,
  TextButton,
  useSheetState,
} from '@pinfold/ui';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteCategorySheet } from '../categories/DeleteCategorySheet';
import { DiscardSheet, useDiscardGuard } from '../components/DiscardSheet';
import { EditorNotice } from '../components/EditorNotice';
import { WriteErrorNotice } from '../components/WriteErrorNotice';
import type { StackScreenProps } from '../navigation/routes';
import { CategoryForm } from './CategoryForm';
import { useCategoryEditor } from './useCategoryEditor';

export function CategoryEditorScreen({
  route,
  navigation,
}: StackScreenProps<'CategoryEditor'>): ReactElement {
  const { haptics } = useServices();
  const { form, isNew, storedCategory, saveValues } = useCategoryEditor(route.params);
  const guard = useDiscardGuard(form.formState.isDirty);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const isDeletedBySync = !isNew && !storedCategory;

  // The screen below the editor lists the category, so it closes too once the category is deleted.
  function closeEditor({ isCategoryDeleted }: { isCategoryDeleted: boolean }): void {
    guard.allowExit();
    if (isCategoryDeleted) {
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  const submitForm = form.handleSubmit((values) => {
    const isStored = saveValues(values);
    setHasWriteFailed(!isStored);
    if (isStored) {
      haptics.playLightImpact();
      closeEditor({ isCategoryDeleted: isDeletedBySync });
    }
  });

  return (
    <Screen>
      <EditorBar
        title={isNew ? 'New category' : 'Edit category'}
        onCancel={navigation.goBack}
        onSubmit={submitForm}
      />
      {hasWriteFailed && <WriteErrorNotice />}
      {isDeletedBySync && <DeletedCategoryNotice />}
      <KeyboardPadding>
        <CategoryForm form={form} isNew={isNew} />
      </KeyboardPadding>
      {storedCategory && (
        <DeleteBar
          category={storedCategory}
          onDeleted={() => closeEditor({ isCategoryDeleted: true })}
        />
      )}
      <DiscardSheet
        title={isNew ? 'Discard this category?' : 'Discard your changes?'}
        guard={guard}
      />
    </Screen>
  );
}

function DeletedCategoryNotice(): ReactElement {
  return (
    <EditorNotice
      tone="warning"
      title="Deleted on another device"
      detail="Its places moved to Uncategorised. Save creates it again, empty."
    />
  );
}

interface DeleteBarProps {
  category: Category;
  onDeleted: () => void;
}

function DeleteBar({ category, onDeleted }: DeleteBarProps): ReactElement {
  const sheet = useSheetState();

  return (
    <>
      <BottomBar role="toolbar">
        <View style={styles.deleteButton}>
          <TextButton label="Delete category" glyph={Trash2} color="error" onPress={sheet.open} />
        </View>
      </BottomBar>
      <DeleteCategorySheet category={category} onDeleted={onDeleted} {...sheet.visibility} />
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { flex: 1, alignItems: 'center', paddingVertical: 2 },
});
