import { clamp } from 'react-native-reanimated';

const EDGE_ZONE_HEIGHT = 72;
const MAX_SCROLL_POINTS_PER_MS = 0.9;

export function moveItem<Item>(items: readonly Item[], movedItem: Item, toIndex: number): Item[] {
  const otherItems = items.filter((item) => item !== movedItem);
  return [...otherItems.slice(0, toIndex), movedItem, ...otherItems.slice(toIndex)];
}

/** In points per millisecond, negative upwards. It grows as `viewportY` nears either edge. */
export function getAutoScrollVelocity(viewportY: number, viewportHeight: number): number {
  const topProximity = clamp(1 - viewportY / EDGE_ZONE_HEIGHT, 0, 1);
  const bottomProximity = clamp(1 - (viewportHeight - viewportY) / EDGE_ZONE_HEIGHT, 0, 1);
  return (bottomProximity - topProximity) * MAX_SCROLL_POINTS_PER_MS;
}
