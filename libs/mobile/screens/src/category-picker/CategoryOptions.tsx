import {
  cleanSingleLineText,
  isSameCategoryName,
  partitionByRecency,
  searchCategories,
  type DisplayCategory,
} from '@pinfold/domain';
import { useDisplayCategories } from '@pinfold/features/catalog';
import { useSetting } from '@pinfold/features/settings';
import {
  CategoryTile,
  CheckMark,
  IconTile,
  ListRow,
  SearchField,
  SectionHeader,
} from '@pinfold/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

interface CategoryOptionsProps {
  selectedCategoryId: string | null | undefined;
  onSelect: (categoryId: string | null) => void;
  onCreate: (name: string) => void;
}

/** The content of the picker. It unmounts with the sheet, which resets the search. */
export function CategoryOptions({
  selectedCategoryId,
  onSelect,
  onCreate,
}: CategoryOptionsProps): ReactElement {
  const categories = useDisplayCategories();
  const recentIds = useSetting('recentCategoryIds');
  const [query, setQuery] = useState('');
  const [fullListHeight, setFullListHeight] = useState(0);
  const { recentCategories, otherCategories } = partitionByRecency(categories, recentIds);
  const typedName = cleanSingleLineText(query);
  const isNameTaken = categories.some(({ name }) => isSameCategoryName(name, typedName));

  function renderOption(category: DisplayCategory): ReactElement {
    const isSelected = category.id === selectedCategoryId;
    return (
      <ListRow
        key={category.id ?? category.name}
        isFlush
        role="radio"
        isChecked={isSelected}
        title={category.name}
        leading={<CategoryTile category={category} />}
        trailing={selectedCategoryId !== undefined && <CheckMark isChecked={isSelected} />}
        onPress={() => onSelect(category.id)}
      />
    );
  }

  const createRow = (
    <ListRow
      isFlush
      title={typedName === '' ? 'New category' : `Create “${typedName}”`}
      titleColor="primary"
      maxLineCount={2}
      leading={<IconTile glyph={Plus} />}
      onPress={() => onCreate(typedName)}
    />
  );

  return (
    <>
      <SearchField label="Search categories" query={query} onQueryChange={setQuery} />
      {typedName === '' ? (
        <View key="all" onLayout={(event) => setFullListHeight(event.nativeEvent.layout.height)}>
          {createRow}
          {recentCategories.length > 0 && (
            <>
              <SectionHeader isFlush title="Recent" />
              {recentCategories.map(renderOption)}
              <SectionHeader isFlush title="More" />
            </>
          )}
          {otherCategories.map(renderOption)}
        </View>
      ) : (
        // A constant height keeps the search field from moving as the results narrow.
        <View key="results" style={{ minHeight: fullListHeight }}>
          {searchCategories(categories, typedName).map(renderOption)}
          {!isNameTaken && createRow}
        </View>
      )}
    </>
  );
}
