import type { ImageDropTargetProps } from '@pinfold/services';
import type { DragEvent, ReactElement } from 'react';
import { View } from 'react-native';
import { registerBlob } from './blobUris';

export function ImageDropTarget({
  onImageDrop,
  onDropError,
  onHoverChange,
  style,
  children,
}: ImageDropTargetProps): ReactElement {
  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    onHoverChange(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    onHoverChange(false);
    const file = event.dataTransfer.files[0];
    if (file) {
      onImageDrop(registerBlob(file));
    } else {
      onDropError();
    }
  }

  return (
    <div
      data-testid="image-drop-target"
      style={{ display: 'contents' }}
      onDragOver={handleDragOver}
      onDragLeave={() => onHoverChange(false)}
      onDrop={handleDrop}
    >
      <View style={style}>{children}</View>
    </div>
  );
}
