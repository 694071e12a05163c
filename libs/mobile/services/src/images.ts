import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A copy of an image in the app's cache, which the receiver moves or deletes. */
export interface TemporaryImage {
  uri: string;
  byteSize: number;
}

export interface ResizedImage extends TemporaryImage {
  width: number;
  height: number;
}

/** Each method resolves with null if the user cancels, and rejects on any other failure. */
export interface ImagePicker {
  /** Picks from the library. The platform may remove GPS metadata. */
  pickImage: () => Promise<TemporaryImage | null>;
  /** Picks from the library and keeps the original bytes, GPS metadata included. */
  pickOriginalImage: () => Promise<TemporaryImage | null>;
  takePhoto: () => Promise<TemporaryImage | null>;
}

export interface ResizeOptions {
  maxEdgePixels: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

export interface ImageResizer {
  /** Writes an upright JPEG without metadata, never enlarged. Rejects if `uri` is not an image. */
  resizeImage: (uri: string, options: ResizeOptions) => Promise<ResizedImage>;
}

/** The app's private photo directory. A `fileName` is relative to it. */
export interface PhotoFiles {
  getUri: (fileName: string) => string;
  listFileNames: () => Promise<string[]>;
  /** `uri` is a temporary image's, or comes from `getUri`. */
  readBytes: (uri: string) => Promise<Uint8Array>;
  writeBytes: (fileName: string, bytes: Uint8Array) => Promise<void>;
  /** Replaces an existing file of that name. */
  moveTemporaryFile: (temporaryUri: string, fileName: string) => Promise<void>;
  copyFile: (sourceFileName: string, targetFileName: string) => Promise<void>;
  /** A missing file is not an error. */
  deleteFile: (fileName: string) => Promise<void>;
  /** A missing file is not an error. */
  deleteTemporaryFile: (temporaryUri: string) => Promise<void>;
}

export interface ImageDropTargetProps {
  onImageDrop: (image: TemporaryImage) => void;
  /** The dropped item could not be copied. */
  onDropError: () => void;
  onHoverChange: (isHovering: boolean) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
