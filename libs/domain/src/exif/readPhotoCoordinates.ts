import ExifReader, { type ExpandedTags } from 'exifreader';
import { z } from 'zod';
import {
  MAX_DEGREES_BY_AXIS,
  normalizeCoordinates,
  type Axis,
  type Coordinates,
} from '../geometry';

type ExifTags = NonNullable<ExpandedTags['exif']>;

const GPS_TAGS_BY_AXIS = {
  latitude: { angle: 'GPSLatitude', hemisphere: 'GPSLatitudeRef' },
  longitude: { angle: 'GPSLongitude', hemisphere: 'GPSLongitudeRef' },
} as const;
const GPS_TAG_NAMES = Object.values(GPS_TAGS_BY_AXIS).flatMap((tags) => Object.values(tags));
const SIGN_BY_HEMISPHERE: Record<string, number> = { N: 1, E: 1, S: -1, W: -1 };

const rationalSchema = z.tuple([z.number(), z.number()]);
const angleSchema = z.tuple([rationalSchema, rationalSchema, rationalSchema]);

function readGpsTags(bytes: Uint8Array): ExifTags {
  try {
    const includeTags = { exif: GPS_TAG_NAMES };
    return ExifReader.load(bytes, { expanded: true, includeTags }).exif ?? {};
  } catch {
    // exifreader throws for an unknown format, and for a file without metadata.
    return {};
  }
}

function divideRational([numerator, denominator]: [number, number]): number {
  return numerator / denominator;
}

function readDegrees(tags: ExifTags, axis: Axis): number | null {
  const tagNames = GPS_TAGS_BY_AXIS[axis];
  const angle = angleSchema.safeParse(tags[tagNames.angle]?.value).data;
  const sign = SIGN_BY_HEMISPHERE[String(tags[tagNames.hemisphere]?.value).toUpperCase()];
  if (angle === undefined || sign === undefined) {
    return null;
  }
  const [degrees, minutes, seconds] = angle;
  // Cameras that write fractional minutes may write the seconds as 0/0.
  const secondCount = seconds[0] === 0 ? 0 : divideRational(seconds);
  const magnitude = divideRational(degrees) + divideRational(minutes) / 60 + secondCount / 3600;
  return magnitude >= 0 && magnitude <= MAX_DEGREES_BY_AXIS[axis] ? sign * magnitude : null;
}

/** Returns the EXIF position of a JPEG, HEIC, PNG or WebP file, or null if it has no valid one. */
export function readPhotoCoordinates(bytes: Uint8Array): Coordinates | null {
  const tags = readGpsTags(bytes);
  const latitude = readDegrees(tags, 'latitude');
  const longitude = readDegrees(tags, 'longitude');
  // A camera without a fix writes zeros, as does Android when it redacts a position.
  if (latitude === null || longitude === null || (latitude === 0 && longitude === 0)) {
    return null;
  }
  return normalizeCoordinates({ latitude, longitude });
}
