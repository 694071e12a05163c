import { formatCount, getInfoTextExcerpt, type Location } from '@pinfold/domain';
import { CardSegment, SectionHeader, spacing } from '@pinfold/ui';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationRow } from '../components/LocationRow';
import { useIncrementalItems } from '../hooks/useIncrementalItems';
import { useStableCallback } from '../hooks/useStableCallback';
import type { MapTarget } from '../navigation/routes';
import { NewLocationOptions } from './NewLocationOptions';
import { useLocationSearch } from './useLocationSearch';

interface SearchResultsProps {
  /** Without surrounding spaces. */
  query: string;
  gutter: number;
  onTargetSelect: (target: MapTarget) => void;
}

export const SearchResults = memo(function SearchResults({
  query,
  gutter,
  onTargetSelect,
}: SearchResultsProps): ReactElement {
  const locations = useLocationSearch(query);
  const incrementalListProps = useIncrementalItems(locations);
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<Location>>(null);
  const matchCount = query === '' ? null : locations.length;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  useEffect(() => {
    if (matchCount !== null) {
      AccessibilityInfo.announceForAccessibility(`${formatCount(matchCount, 'place')} found`);
    }
  }, [matchCount]);

  const showLocation = useStableCallback((locationId: string) => {
    Keyboard.dismiss();
    onTargetSelect({ kind: 'location', locationId });
  });

  function renderItem({ item, index }: ListRenderItemInfo<Location>): ReactElement {
    const excerpt = getInfoTextExcerpt(item, query);
    return (
      <CardSegment isFirst={index === 0} isLast={index === locations.length - 1}>
        <LocationRow
          location={item}
          subtitle={excerpt === null ? undefined : `Note: ${excerpt}`}
          onPress={showLocation}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={list}
      {...incrementalListProps}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        locations.length > 0 ? (
          <SectionHeader title={query === '' ? 'Recently added' : 'Your places'} />
        ) : null
      }
      ListFooterComponent={<NewLocationOptions query={query} hasResults={locations.length > 0} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: bottom + spacing.xl }}
    />
  );
});
