import { durations } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  DOUBLE_TAP_SCALE,
  FITTED_TRANSFORM,
  panTransform,
  scaleTransform,
  type Point,
  type ZoomLayout,
} from './zoomTransform';

const ZOOM_ACTIONS = [{ name: 'activate', label: 'Zoom in or out' }];

interface ZoomableImageProps extends Pick<ImageProps, 'source' | 'onError'> {
  label: string;
  layout: ZoomLayout;
}

export function ZoomableImage({ label, layout, ...imageProps }: ZoomableImageProps): ReactElement {
  const transform = useSharedValue({ ...FITTED_TRANSFORM });
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const toggleZoom = (focus: Point): void => {
    'worklet';
    const target =
      transform.get().scale > 1
        ? FITTED_TRANSFORM
        : scaleTransform(FITTED_TRANSFORM, DOUBLE_TAP_SCALE, focus, layout);
    transform.set(withTiming({ ...target }, { duration: durations.medium }));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => toggleZoom({ x, y }));
  const center = { x: layout.viewport.width / 2, y: layout.viewport.height / 2 };

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={ZOOM_ACTIONS}
        onAccessibilityAction={() => toggleZoom(center)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.image, transformStyle]}>
          <Image resizeMode="contain" style={styles.image} {...imageProps} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
