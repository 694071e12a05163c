import { concatBytes, encodeUint } from './bytes';

// These containers hold metadata only: no pixels, and no valid checksums.

export const EMPTY_JPEG: Uint8Array = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export function hasJpegStartMarker(bytes: Uint8Array) {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/** Inserts `exif` after the start marker of `jpeg`, which may be a real picture. */
export function buildJpeg(exif: Uint8Array, jpeg = EMPTY_JPEG) {
  const segment = concatBytes([0xff, 0xe1], encodeUint(exif.length + 8, 2), 'Exif\0\0', exif);
  return concatBytes(jpeg.subarray(0, 2), segment, jpeg.subarray(2));
}

function buildPngChunk(type: string, data: Uint8Array) {
  return concatBytes(encodeUint(data.length, 4), type, data, encodeUint(0, 4));
}

export function buildPng(exif: Uint8Array) {
  return concatBytes(
    '\x89PNG\r\n\x1a\n',
    buildPngChunk('IHDR', concatBytes(encodeUint(1, 4), encodeUint(1, 4), [8, 2, 0, 0, 0])),
    buildPngChunk('eXIf', exif),
    buildPngChunk('IEND', new Uint8Array()),
  );
}

function buildRiffChunk(type: string, data: Uint8Array) {
  return concatBytes(type, encodeUint(data.length, 4, true), data);
}

export function buildWebp(exif: Uint8Array) {
  const exifFlag = 0x08;
  const header = buildRiffChunk('VP8X', concatBytes([exifFlag], new Uint8Array(9)));
  return buildRiffChunk('RIFF', concatBytes('WEBP', header, buildRiffChunk('EXIF', exif)));
}

function buildBox(type: string, ...parts: Parameters<typeof concatBytes>) {
  const content = concatBytes(...parts);
  return concatBytes(encodeUint(content.length + 8, 4), type, content);
}

function buildHeicHeader(itemOffset: number, itemLength: number) {
  const itemCount = encodeUint(1, 2);
  const itemId = encodeUint(1, 2);
  const extentCount = encodeUint(1, 2);
  const encodeVersion = (version: number) => [version, 0, 0, 0];
  const itemInfo = buildBox('infe', encodeVersion(2), itemId, [0, 0], 'Exif\0');
  const extent = concatBytes(encodeUint(itemOffset, 4), encodeUint(itemLength, 4));
  const fieldSizes = [0x44, 0];
  return concatBytes(
    buildBox('ftyp', 'heic', encodeUint(0, 4), 'mif1heic'),
    buildBox(
      'meta',
      encodeVersion(0),
      buildBox('iinf', encodeVersion(0), itemCount, itemInfo),
      buildBox(
        'iloc',
        encodeVersion(0),
        fieldSizes,
        itemCount,
        itemId,
        [0, 0],
        extentCount,
        extent,
      ),
    ),
  );
}

/** The EXIF item is at the end of the file, after `pixelByteCount` bytes of image data. */
export function buildHeic(exif: Uint8Array, pixelByteCount = 0) {
  const item = concatBytes(encodeUint(6, 4), 'Exif\0\0', exif);
  const mediaData = buildBox('mdat', new Uint8Array(pixelByteCount), item);
  const itemOffset = buildHeicHeader(0, 0).length + mediaData.length - item.length;
  return concatBytes(buildHeicHeader(itemOffset, item.length), mediaData);
}
