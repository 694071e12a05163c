import { MAX_DEGREES_BY_AXIS, roundDegrees, type Axis } from '../geometry';
import { createFailure, type CoordinateResult, type ParseFailure } from './parseResult';

/** One coordinate as it was written. An absent label, hemisphere or sign is ''. */
export interface Angle {
  label: string;
  hemisphere: string;
  sign: string;
  /** Degrees, then minutes and seconds if present. */
  parts: number[];
  hasUnits: boolean;
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const SECONDS = `(?: ?[':] ?| )${NUMBER}(?: ?")?`;
const MINUTES = `(?: ?[°:] ?| )${NUMBER}(?:${SECONDS}| ?')?`;
// 0030N is the packed form of 0°30', and must not read as 30°.
const DEGREES = String.raw`(?!0\d{3})${NUMBER}(?:${MINUTES}| ?°)?`;
const ANGLE = new RegExp(`^(?:(LAT|LON) )?(?:([NSEW]):? ?)?([+-])?${DEGREES}(?: ?([NSEW]))?$`);

const AXIS_BY_MARKER: Record<string, Axis> = {
  LAT: 'latitude',
  N: 'latitude',
  S: 'latitude',
  LON: 'longitude',
  E: 'longitude',
  W: 'longitude',
};

/** Checks only the syntax of `notation`, which comes from `normalizeNotation`. */
export function matchAngle(notation: string): Angle | null {
  const [, label = '', prefix = '', sign = '', degrees, minutes, seconds, suffix = ''] =
    ANGLE.exec(notation) ?? [];
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hemisphere = prefix + suffix;
  const hasFractionBeforeLastPart = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (parts.length === 0 || hemisphere.length > 1 || hasFractionBeforeLastPart) {
    return null;
  }
  return {
    label,
    hemisphere,
    sign,
    parts: parts.map((part) => Number(part.replace(',', '.'))),
    hasUnits: /[°:']/.test(notation),
  };
}

/** Names the cause for a `notation` that `matchAngle` rejects. */
export function diagnoseSyntax(notation: string): ParseFailure {
  if (/° ?-[\d.,]+(?:[' ]|$)/.test(notation)) {
    return createFailure('minutesOutOfRange');
  }
  return createFailure(/' ?-[\d.,]+"/.test(notation) ? 'secondsOutOfRange' : 'unrecognized');
}

/** The axes that the label and the hemisphere state. */
export function getStatedAxes({ label, hemisphere }: Angle): Axis[] {
  return [label, hemisphere].flatMap((marker) => AXIS_BY_MARKER[marker] ?? []);
}

export function convertAngle(angle: Angle, axis: Axis): CoordinateResult {
  const [degrees = 0, minutes = 0, seconds = 0] = angle.parts;
  const magnitude = degrees + minutes / 60 + seconds / 3600;

  if (getStatedAxes(angle).some((statedAxis) => statedAxis !== axis)) {
    return createFailure('wrongAxis');
  }
  if (angle.sign !== '' && angle.hemisphere !== '') {
    return createFailure('signWithHemisphere');
  }
  if (minutes >= 60) {
    return createFailure('minutesOutOfRange');
  }
  if (seconds >= 60) {
    return createFailure('secondsOutOfRange');
  }
  if (magnitude > MAX_DEGREES_BY_AXIS[axis]) {
    return createFailure(`${axis}OutOfRange`);
  }
  const isNegative = ['-', 'S', 'W'].includes(angle.sign + angle.hemisphere);
  return { ok: true, degrees: roundDegrees(isNegative ? -magnitude : magnitude) };
}
