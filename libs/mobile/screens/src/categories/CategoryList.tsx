import { formatCount, formatInteger, type DisplayCategory } from '@pinfold/domain';
import { useDisplayCategories } from '@pinfold/features/catalog';
import { useServices } from '@pinfold/services';
import {
  CardSegment,
  EmptyState,
  LargeTitle,
  SectionHeader,
  spacing,
  TextButton,
  useScreenLayout,
} from '@pinfold/ui';
import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import Shapes from 'lucide-react-native/icons/shapes';
import { useRef, useState, type ReactElement } from 'react';
import { useSetVisibility } from '../hooks/useSetVisibility';
import { CategoryRow } from './CategoryRow';
import { SwipeableCategoryRow } from './SwipeableCategoryRow';
import { useLocationCounts } from './useLocationCounts';

interface CategoryListProps extends Pick<FlashListProps<DisplayCategory>, 'onScroll'> {
  onCreate: () => void;
  onDelete: (categoryId: string) => void;
}

export function CategoryList({ onCreate, onDelete, onScroll }: CategoryListProps): ReactElement {
  const { haptics } = useServices();
  const { gutter } = useScreenLayout();
  const categories = useDisplayCategories();
  const countLocations = useLocationCounts();
  const setVisibility = useSetVisibility();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const list = useRef<FlashListRef<DisplayCategory>>(null);
  const visibleCategories = categories.filter(({ isVisibleOnMap }) => isVisibleOnMap);
  useScrollToTop(list);

  function setAllVisible(isVisibleOnMap: boolean): void {
    haptics.playLightImpact();
    setVisibility(categories, isVisibleOnMap);
  }

  function sumLocationCounts(countedCategories: readonly DisplayCategory[]): number {
    return countedCategories.reduce((sum, { id }) => sum + countLocations(id), 0);
  }

  function formatSubtitle(): string | undefined {
    const totalCount = sumLocationCounts(categories);
    const visibleCount = sumLocationCounts(visibleCategories);
    return totalCount === 0
      ? undefined
      : `${formatCount(totalCount, 'place')} · ${formatInteger(visibleCount)} shown on the map`;
  }

  function renderItem({ item, index }: ListRenderItemInfo<DisplayCategory>): ReactElement {
    const locationCount = countLocations(item.id);
    return (
      <CardSegment isFirst={index === 0} isLast={item.id === null}>
        {item.id === null ? (
          <CategoryRow categoryId={null} locationCount={locationCount} />
        ) : (
          <SwipeableCategoryRow
            categoryId={item.id}
            locationCount={locationCount}
            canStayOpen={item.id === swipedId}
            onSwipeStart={setSwipedId}
            onDelete={onDelete}
          />
        )}
      </CardSegment>
    );
  }

  const header = (
    <>
      <LargeTitle title="Categories" subtitle={formatSubtitle()} />
      <SectionHeader title="On the map">
        <TextButton isSmall label="Show all" onPress={() => setAllVisible(true)} />
        <TextButton isSmall label="Hide all" onPress={() => setAllVisible(false)} />
      </SectionHeader>
    </>
  );

  const firstRunHint = (
    <EmptyState
      glyph={Shapes}
      title="Make the map your own"
      description="Cafés, viewpoints, next summer’s trip: each category gives its pins an icon and a colour."
      action={{ label: 'Create a category', onPress: onCreate }}
    />
  );

  return (
    <FlashList
      ref={list}
      data={categories}
      renderItem={renderItem}
      keyExtractor={({ id, name }) => id ?? name}
      ListHeaderComponent={header}
      ListFooterComponent={categories.length === 1 ? firstRunHint : null}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: spacing.xl }}
      onScroll={onScroll}
      onScrollBeginDrag={() => setSwipedId(null)}
    />
  );
}
