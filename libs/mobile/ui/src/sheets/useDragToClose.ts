import { useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../theme';

const CLOSE_DISTANCE = 60;

interface DragToClose {
  dragOffset: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

/** For the sheet's handle only: react-native-modal's own swipe takes drags from scrolling content. */
export function useDragToClose(isVisible: boolean, onClose: () => void): DragToClose {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const durationMs = useReducedMotion() ? 0 : durations.short;

  useEffect(() => {
    if (isVisible) {
      dragOffset.setValue(0);
    }
  }, [isVisible, dragOffset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) => {
          if (dy > CLOSE_DISTANCE) {
            onClose();
          } else {
            Animated.timing(dragOffset, {
              toValue: 0,
              duration: durationMs,
              useNativeDriver: true,
            }).start();
          }
        },
      }),
    [dragOffset, durationMs, onClose],
  );

  return { dragOffset, dragHandlers: panHandlers };
}
