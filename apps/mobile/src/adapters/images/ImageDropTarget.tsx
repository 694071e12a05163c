import { MAX_IMAGE_BYTE_SIZE } from '@pinfold/domain';
import type { ImageDropTargetProps } from '@pinfold/services';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ImageDropView from '../../specs/ImageDropViewNativeComponent';

export function ImageDropTarget({
  onImageDrop,
  onDropError,
  onHoverChange,
  style,
  children,
}: ImageDropTargetProps): ReactElement {
  return (
    <ImageDropView
      maxByteSize={MAX_IMAGE_BYTE_SIZE}
      onImageDrop={({ nativeEvent: { uri, byteSize } }) => onImageDrop({ uri, byteSize })}
      onDropError={() => onDropError()}
      onHoverChange={({ nativeEvent }) => onHoverChange(nativeEvent.isHovering)}
    >
      {/* On Android, only React Native's own view manager draws borders and clips children. */}
      <View style={style}>{children}</View>
    </ImageDropView>
  );
}
