import type { ImageDropTargetProps, MapMarkerProps, MapViewProps } from '@pinfold/services';
import { useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

// `fireEvent(element, 'longPress', coordinates)` reaches the handlers in these components' props.

/** Exposes its current camera as the `camera` prop of the labeled element. */
export function FakeMapView({
  ref,
  accessibilityLabel,
  initialCamera,
  onCameraChange,
  children,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);

  useImperativeHandle(ref, () => ({
    moveCamera: (nextCamera) => {
      setCamera(nextCamera);
      onCameraChange?.(nextCamera);
    },
  }));

  return (
    <View aria-label={accessibilityLabel} {...{ camera }}>
      {children}
    </View>
  );
}

export function FakeMapMarker({
  accessibilityLabel,
  appearanceKey,
  coordinates,
  onPress,
  children,
}: MapMarkerProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress?.()}
      {...{ appearanceKey, coordinates }}
    >
      {children}
    </Pressable>
  );
}

export function FakeImageDropTarget({ children }: ImageDropTargetProps) {
  return <View testID="image-drop-target">{children}</View>;
}
