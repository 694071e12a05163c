import { useMemo, useState } from 'react';

const INITIAL_ITEM_COUNT = 100;
const GROWTH_FACTOR = 4;

interface IncrementalListProps<Item> {
  data: readonly Item[];
  onEndReached: () => void;
  onEndReachedThreshold: number;
}

/** FlashList lays out every item before it draws one, so it gets a prefix that grows on scroll. */
export function useIncrementalItems<Item>(items: readonly Item[]): IncrementalListProps<Item> {
  const [itemCount, setItemCount] = useState(INITIAL_ITEM_COUNT);
  const data = useMemo(() => items.slice(0, itemCount), [items, itemCount]);

  function extendPrefix(): void {
    if (itemCount < items.length) {
      setItemCount(itemCount * GROWTH_FACTOR);
    }
  }

  return { data, onEndReached: extendPrefix, onEndReachedThreshold: 3 };
}
