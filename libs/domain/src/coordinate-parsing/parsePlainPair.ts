import { convertAngle, diagnoseSyntax, getStatedAxes, matchAngle, type Angle } from './angle';
import { MAX_NOTATION_LENGTH, normalizeNotation } from './normalizeNotation';
import { createFailure, type CoordinatePairResult } from './parseResult';

type AnglePair = [first: Angle, second: Angle];

// Next to a hemisphere or after seconds, the separator may be empty: N37°34.777E126°58.622.
const SEPARATORS = / ?[,;/|&·•] *| |(?=[NSEW])|(?<=[NSEW"])/g;
const TWO_SPACED_NUMBERS = /^[+-]?\d+ [\d.,]+$/;
// In 4,11,23,37 nothing tells decimal commas from list commas. In 48,8584,2,2945 the lengths do.
const SHORT_NUMBER_LIST = /^-?\d+,\d{1,2},-?\d+,\d{1,2}$/;
// 4 11 23 37 can be split after any of its numbers.
const FOUR_SPACED_NUMBERS = /^[+-]?(?:\d+ ){3}[\d.,]+$/;

/** Returns every way to read `notation` as two angles. */
function findAnglePairs(notation: string): AnglePair[] {
  return [...notation.matchAll(SEPARATORS)].flatMap(({ 0: separator, index }): AnglePair[] => {
    const first = matchAngle(notation.slice(0, index));
    const second = matchAngle(notation.slice(index + separator.length));
    return first && second ? [[first, second]] : [];
  });
}

/** Without a unit, a label or a hemisphere, only equal lengths show that numbers form a pair. */
function isNumberList([first, second]: AnglePair): boolean {
  const hasBareAngle = [first, second].some(
    (angle) => !angle.hasUnits && getStatedAxes(angle).length === 0,
  );
  return hasBareAngle && first.parts.length !== second.parts.length;
}

function convertAnglePair([first, second]: AnglePair): CoordinatePairResult {
  const isLongitudeFirst =
    getStatedAxes(first).includes('longitude') || getStatedAxes(second).includes('latitude');
  const latitude = convertAngle(isLongitudeFirst ? second : first, 'latitude');
  const longitude = convertAngle(isLongitudeFirst ? first : second, 'longitude');

  if (!latitude.ok) {
    const isValidIfSwapped =
      convertAngle(second, 'latitude').ok && convertAngle(first, 'longitude').ok;
    return isValidIfSwapped ? createFailure('swappedAxes') : latitude;
  }
  if (!longitude.ok) {
    return longitude;
  }
  // A selection that stops one character early drops the W of a longitude.
  if (first.hemisphere.length !== second.hemisphere.length) {
    return createFailure('missingHemisphere');
  }
  return { ok: true, coordinates: { latitude: latitude.degrees, longitude: longitude.degrees } };
}

/** Parses clean `input` that is not a link, and accepts it only if it has exactly one reading. */
export function parsePlainPair(input: string): CoordinatePairResult {
  if (input.length > MAX_NOTATION_LENGTH || /^\d+$/.test(input)) {
    return createFailure('unrecognized');
  }
  const notation = normalizeNotation(input);
  const [anglePair, ...otherPairs] = findAnglePairs(notation).filter((pair) => !isNumberList(pair));

  if (matchAngle(notation) && !TWO_SPACED_NUMBERS.test(notation)) {
    // 42,19 is two integers, or one number with a decimal comma.
    const isAlsoPair = anglePair && notation.includes(',') && convertAnglePair(anglePair).ok;
    return createFailure(isAlsoPair ? 'ambiguous' : 'incompletePair');
  }
  if (
    otherPairs.length > 0 ||
    SHORT_NUMBER_LIST.test(notation) ||
    FOUR_SPACED_NUMBERS.test(notation)
  ) {
    return createFailure('ambiguous');
  }
  return anglePair ? convertAnglePair(anglePair) : diagnoseSyntax(notation);
}
