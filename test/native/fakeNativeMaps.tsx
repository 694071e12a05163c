import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const fakeMapHandle = {
  getCamera: jest.fn(),
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
};

function FakeNativeMap({ ref, ...props }: ViewProps & { ref: Ref<typeof fakeMapHandle> }) {
  useImperativeHandle(ref, () => fakeMapHandle);
  return <View testID="native-map" {...props} />;
}

function FakeNativeMarker(props: ViewProps) {
  return <View testID="native-marker" {...props} />;
}

/** Replaces react-native-maps with views that expose the props they receive. */
export const fakeNativeMaps = {
  __esModule: true,
  default: FakeNativeMap,
  Marker: FakeNativeMarker,
};
