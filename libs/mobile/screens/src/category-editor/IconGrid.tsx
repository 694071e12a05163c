import type { CategoryStyle } from '@pinfold/domain';
import {
  getCategoryIcon,
  SearchField,
  SectionHeader,
  spacing,
  Text,
  useScreenLayout,
} from '@pinfold/ui';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildIconGridItems, getItemType, type IconGridItem } from './iconGridItems';
import { IconRow } from './IconRow';
import { SelectionLabel } from './SelectionLabel';
import { useGridLayout } from './useGridLayout';

// About two rows. Each row holds several SVGs, so the default distance slows the editor's opening.
const DRAW_DISTANCE = 120;

interface IconGridProps extends Pick<FlashListProps<IconGridItem>, 'onScroll'> {
  listRef: RefObject<FlashListRef<IconGridItem> | null>;
  category: CategoryStyle;
  /** The height of what overlays the top of the list. */
  topInset: number;
  onSelect: (iconKey: string) => void;
  /** The fields above the search, which scroll with the grid. */
  children: ReactNode;
}

export function IconGrid({
  listRef,
  category,
  topInset,
  onSelect,
  onScroll,
  children,
}: IconGridProps): ReactElement {
  const { gutter } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();
  const { columnCount } = useGridLayout();
  const isMotionReduced = useReducedMotion();
  const [query, setQuery] = useState('');
  const [fieldsHeight, setFieldsHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const items = useMemo(() => buildIconGridItems(query, columnCount), [query, columnCount]);
  const selectedIcon = getCategoryIcon(category.iconKey);
  const selection = { icon: selectedIcon, colorHex: category.colorHex };
  const searchOffset = fieldsHeight - topInset;

  // With the search at the top, its results show between it and the keyboard.
  function scrollToSearch(): void {
    listRef.current?.scrollToOffset({ offset: searchOffset, animated: !isMotionReduced });
  }

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    scrollToSearch();
  }

  function renderItem({ item }: ListRenderItemInfo<IconGridItem>): ReactElement {
    if (typeof item === 'string') {
      return <SectionHeader title={item} />;
    }
    return (
      <IconRow
        icons={item}
        selection={item.includes(selectedIcon) ? selection : undefined}
        onSelect={onSelect}
      />
    );
  }

  const header = (
    <>
      <View onLayout={(event) => setFieldsHeight(event.nativeEvent.layout.height)}>{children}</View>
      <View style={[styles.search, query !== '' && styles.searchAboveResults]}>
        <SelectionLabel label="Icon" selectedName={selectedIcon.label} />
        <SearchField
          label="Search icons"
          query={query}
          onQueryChange={changeQuery}
          onFocus={scrollToSearch}
        />
      </View>
    </>
  );

  return (
    <View
      style={styles.viewport}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text color="textSecondary" style={styles.emptyMessage}>
            No icon matches “{query.trim()}”. Try a broader word, such as “food” or “water”.
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          // Keeps the search at the top however few results there are.
          minHeight: searchOffset + viewportHeight,
          paddingHorizontal: gutter,
          paddingBottom: bottom + spacing.lg,
        }}
        onScroll={onScroll}
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  search: { gap: 6 },
  searchAboveResults: { paddingBottom: spacing.md },
  emptyMessage: { padding: spacing.lg, textAlign: 'center' },
});
