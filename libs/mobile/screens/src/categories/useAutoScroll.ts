import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { getAutoScrollVelocity } from './dragGeometry';

export interface AutoScrollProps extends ScrollViewProps {
  ref: RefObject<ScrollView | null>;
}

/** Scrolls for one frame if `contentY` is near an edge of the viewport, and returns the distance. */
type ScrollToward = (contentY: number) => number;

/** Calls `onFrame` on each frame while `isActive`. Returns the props of the scroll view. */
export function useAutoScroll(
  isActive: boolean,
  onFrame: (scrollToward: ScrollToward) => void,
): AutoScrollProps {
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  const handleFrame = useEffectEvent((elapsedMs: number) =>
    onFrame((contentY) => {
      const { offset, viewportHeight, contentHeight } = metrics.current;
      const velocity = getAutoScrollVelocity(contentY - offset, viewportHeight);
      const maxOffset = Math.max(0, contentHeight - viewportHeight);
      const nextOffset = clamp(offset + velocity * elapsedMs, 0, maxOffset);
      if (nextOffset !== offset) {
        metrics.current.offset = nextOffset;
        scrollView.current?.scrollTo({ y: nextOffset, animated: false });
      }
      return nextOffset - offset;
    }),
  );

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let previousTimeMs: number | undefined;
    let frameId = requestAnimationFrame(function runFrame(timeMs) {
      handleFrame(timeMs - (previousTimeMs ?? timeMs));
      previousTimeMs = timeMs;
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isActive]);

  return {
    ref: scrollView,
    scrollEnabled: !isActive,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      // While active, scroll events lag behind the offset that `handleFrame` has set.
      if (!isActive) {
        metrics.current.offset = nativeEvent.contentOffset.y;
      }
    },
    onLayout: ({ nativeEvent }) => {
      metrics.current.viewportHeight = nativeEvent.layout.height;
    },
    onContentSizeChange: (_width, height) => {
      metrics.current.contentHeight = height;
    },
  };
}
