import { formatDay, type Location } from '@pinfold/domain';
import { useServices } from '@pinfold/services';
import { CardSegment, SectionHeader, spacing, useScreenLayout } from '@pinfold/ui';
import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationRow } from '../components/LocationRow';
import { useIncrementalItems } from '../hooks/useIncrementalItems';
import { useToday } from '../hooks/useToday';
import { useAppNavigation } from '../navigation/routes';
import { getItemKey, getItemType, isLocationItem, type ListItem } from './listItems';
import type { Selection } from './useSelection';

// A new location belongs in view at the top, not above the current scroll position.
const FIXED_SCROLL_OFFSET = { disabled: true };

export interface LocationListProps extends Pick<FlashListProps<ListItem>, 'onScroll'> {
  items: readonly ListItem[];
  header: ReactElement;
  selection: Selection;
  getSubtitle?: (location: Location) => string;
}

export function LocationList({
  items,
  header,
  selection,
  getSubtitle,
  onScroll,
}: LocationListProps): ReactElement {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { gutter } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const list = useRef<FlashListRef<ListItem>>(null);
  const { selectedIds, toggleLocation } = selection;
  const incrementalListProps = useIncrementalItems(items);
  useScrollToTop(list);

  const openLocation = useCallback(
    (locationId: string) => navigation.navigate('LocationDetail', { locationId }),
    [navigation],
  );

  const handleLongPress = useCallback(
    (locationId: string) => {
      haptics.playLightImpact();
      toggleLocation(locationId);
    },
    [haptics, toggleLocation],
  );

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>): ReactElement {
    if (!isLocationItem(item)) {
      return <SectionHeader title={formatDay(item, today)} />;
    }
    return (
      <CardSegment
        isFirst={!isLocationItem(items[index - 1])}
        isLast={!isLocationItem(items[index + 1])}
      >
        <LocationRow
          location={item}
          subtitle={getSubtitle?.(item)}
          isSelected={selectedIds?.has(item.id)}
          onPress={selectedIds ? toggleLocation : openLocation}
          onLongPress={handleLongPress}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={list}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: bottom + spacing.xl }}
      onScroll={onScroll}
      {...incrementalListProps}
    />
  );
}
