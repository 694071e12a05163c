import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer, ResizedImage, ResizeOptions } from '@pinfold/services';

/** The library applies the EXIF orientation by itself. */
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
/** A mailed cover must not carry GPS metadata. */
const IS_METADATA_KEPT = false;

async function resizeImage(
  sourceUri: string,
  { maxEdgePixels, jpegQuality }: ResizeOptions,
): Promise<ResizedImage> {
  const { uri, size, width, height } = await NativeImageResizer.createResizedImage(
    sourceUri,
    maxEdgePixels,
    maxEdgePixels,
    'JPEG',
    // The quality is truncated to an integer percentage.
    Math.round(jpegQuality * 100),
    ROTATION_DEGREES,
    DEFAULT_OUTPUT_DIRECTORY,
    IS_METADATA_KEPT,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, byteSize: size, width, height };
}

export const imageResizer: ImageResizer = { resizeImage };
