import type { Coordinates } from '@pinfold/domain';
import { concatBytes, encodeUint } from './bytes';

const TIFF_HEADER_SIZE = 8;
const GPS_DIRECTORY_TAG = 0x8825;
const TIFF_TYPES = { ascii: 2, long: 4, rational: 5 };

export interface GpsAngle {
  hemisphere: string;
  /** Degrees, minutes and seconds, each as a numerator and a denominator. */
  rationals: number[][];
}

function getDirectorySize(entryCount: number) {
  return 2 + 12 * entryCount + 4;
}

/** A TIFF block that holds only the four GPS position tags. */
export function buildGpsExif(latitude: GpsAngle, longitude: GpsAngle, isLittleEndian = false) {
  const encodeShort = (value: number) => encodeUint(value, 2, isLittleEndian);
  const encodeLong = (value: number) => encodeUint(value, 4, isLittleEndian);
  const encodeEntry = (tag: number, type: number, count: number, value: number[] | string) =>
    concatBytes(encodeShort(tag), encodeShort(type), encodeLong(count), value);
  const encodeDirectory = (entries: Uint8Array[]) =>
    concatBytes(encodeShort(entries.length), ...entries, encodeLong(0));

  const gpsOffset = TIFF_HEADER_SIZE + getDirectorySize(1);
  const latitudeOffset = gpsOffset + getDirectorySize(4);
  const longitudeOffset = latitudeOffset + 8 * latitude.rationals.length;
  return concatBytes(
    isLittleEndian ? 'II' : 'MM',
    encodeShort(42),
    encodeLong(TIFF_HEADER_SIZE),
    encodeDirectory([encodeEntry(GPS_DIRECTORY_TAG, TIFF_TYPES.long, 1, encodeLong(gpsOffset))]),
    encodeDirectory([
      encodeEntry(1, TIFF_TYPES.ascii, 2, latitude.hemisphere.padEnd(4, '\0')),
      encodeEntry(2, TIFF_TYPES.rational, latitude.rationals.length, encodeLong(latitudeOffset)),
      encodeEntry(3, TIFF_TYPES.ascii, 2, longitude.hemisphere.padEnd(4, '\0')),
      encodeEntry(4, TIFF_TYPES.rational, longitude.rationals.length, encodeLong(longitudeOffset)),
    ]),
    [...latitude.rationals, ...longitude.rationals].flat().flatMap(encodeLong),
  );
}

function buildAngle(degrees: number, hemisphere: string): GpsAngle {
  const milliarcseconds = Math.round(Math.abs(degrees) * 3_600_000);
  return {
    hemisphere,
    rationals: [
      [Math.floor(milliarcseconds / 3_600_000), 1],
      [Math.floor(milliarcseconds / 60_000) % 60, 1],
      [milliarcseconds % 60_000, 1000],
    ],
  };
}

export function buildPositionExif({ latitude, longitude }: Coordinates) {
  return buildGpsExif(
    buildAngle(latitude, latitude < 0 ? 'S' : 'N'),
    buildAngle(longitude, longitude < 0 ? 'W' : 'E'),
  );
}
