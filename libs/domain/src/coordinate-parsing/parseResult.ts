import { RANGE_MESSAGE_BY_AXIS } from '../fields';
import type { Coordinates } from '../geometry';

export const COORDINATE_ERROR_MESSAGES = {
  empty: 'Enter a latitude and a longitude',
  tooLong: 'That’s too much text. Copy just the coordinates or the link.',
  unrecognized: 'Use coordinates like 38.6916, -9.2160, or a Google, Apple or OpenStreetMap link',
  incompletePair: 'That’s only one coordinate. A place needs a latitude and a longitude.',
  ambiguous: 'That can be read in more than one way. Write it like 42.5, 19.25.',
  latitudeOutOfRange: RANGE_MESSAGE_BY_AXIS.latitude,
  longitudeOutOfRange: RANGE_MESSAGE_BY_AXIS.longitude,
  swappedAxes: `${RANGE_MESSAGE_BY_AXIS.latitude}. Are the two numbers the wrong way round?`,
  minutesOutOfRange: 'Minutes must be at least 0 and less than 60',
  secondsOutOfRange: 'Seconds must be at least 0 and less than 60',
  signWithHemisphere: 'Use either a sign or N, S, E, W, not both',
  missingHemisphere: 'Give both coordinates a letter: N or S, and E or W',
  wrongAxis: 'Latitude goes with N or S, and longitude with E or W',
  shortLink:
    'A short link doesn’t show where the place is. Open it in your browser, then copy the full link or the coordinates.',
  linkWithoutPosition:
    'That link has no coordinates in it. Drop a pin on the place in your map app, then copy its coordinates.',
  truncatedLink: 'That link is cut off. Copy the whole link.',
  multipleLinks: 'That has more than one map link in it. Copy just one.',
} as const;

export type CoordinateErrorCode = keyof typeof COORDINATE_ERROR_MESSAGES;

export interface ParseFailure {
  ok: false;
  errorCode: CoordinateErrorCode;
}

export type CoordinateResult = { ok: true; degrees: number } | ParseFailure;
export type CoordinatePairResult = { ok: true; coordinates: Coordinates } | ParseFailure;

export function createFailure(errorCode: CoordinateErrorCode): ParseFailure {
  return { ok: false, errorCode };
}
