import { useCategories, useDisplayCategory } from '@pinfold/features/catalog';
import {
  Chip,
  Icon,
  spacing,
  suggestCategoryStyle,
  Text,
  TextButton,
  useSheetState,
} from '@pinfold/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryChip, CHIP_ICON_SIZE } from './CategoryChip';
import { CategoryPickerSheet } from './CategoryPickerSheet';
import { useCategorySelection } from './useCategorySelection';
import { useChipCategories } from './useChipCategories';

interface CategoryProposal {
  name: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface CategoryFieldProps {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
  /** A name that no category has yet, offered as a first chip. */
  proposal?: CategoryProposal;
}

export function CategoryField({
  categoryId,
  onChange,
  proposal,
}: CategoryFieldProps): ReactElement {
  const selectedCategory = useDisplayCategory(proposal?.isSelected ? null : categoryId);
  const chipCategories = useChipCategories(selectedCategory);
  const { selectCategory, selectNewCategory } = useCategorySelection(onChange);
  const sheet = useSheetState();
  const hasSelection = selectedCategory.id !== null || proposal?.isSelected;

  return (
    <View>
      <View style={styles.header}>
        <Text aria-hidden variant="captionStrong" style={styles.label}>
          Category
        </Text>
        {hasSelection && (
          <TextButton
            isSmall
            label="Clear"
            accessibilityLabel="Clear category"
            color="textSecondary"
            onPress={() => selectCategory(null)}
          />
        )}
        <TextButton isSmall label="All" accessibilityLabel="All categories" onPress={sheet.open} />
      </View>
      <View role="radiogroup" aria-label="Category" style={styles.chips}>
        {proposal && <ProposalChip {...proposal} />}
        {chipCategories.map((category) => (
          <CategoryChip
            key={category.id}
            category={category}
            isSelected={category === selectedCategory}
            onPress={() => selectCategory(category.id)}
          />
        ))}
        <Chip
          label={chipCategories.length === 0 && !proposal ? 'New category' : 'New'}
          aria-label="New category"
          variant="action"
          icon={<Icon glyph={Plus} size={CHIP_ICON_SIZE} color="primary" />}
          onPress={selectNewCategory}
        />
      </View>
      {proposal && (
        <Text variant="caption" color="textSecondary">
          {proposal.isSelected
            ? `Saving adds “${proposal.name}” to your categories.`
            : `Tap “${proposal.name}” to add your friend’s category.`}
        </Text>
      )}
      <CategoryPickerSheet
        title="Choose a category"
        selectedCategoryId={proposal?.isSelected ? undefined : selectedCategory.id}
        onSelect={onChange}
        {...sheet.visibility}
      />
    </View>
  );
}

function ProposalChip({ name, isSelected, onSelect }: CategoryProposal): ReactElement {
  const categories = useCategories();
  const style = useMemo(() => suggestCategoryStyle(name, categories), [name, categories]);

  return <CategoryChip category={{ name, ...style }} isSelected={isSelected} onPress={onSelect} />;
}

const styles = StyleSheet.create({
  // The buttons' 44 pt targets overhang, so that the label is spaced like any other field's.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.md,
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  label: { flex: 1, paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
