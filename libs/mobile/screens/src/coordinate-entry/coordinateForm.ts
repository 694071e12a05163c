import {
  COORDINATE_ERROR_MESSAGES,
  formatCoordinate,
  parseCoordinate,
  parseCoordinatePair,
  type Axis,
  type CoordinateFormat,
  type CoordinatePairResult,
  type CoordinateResult,
  type Coordinates,
} from '@pinfold/domain';

/** The chosen format and the text of both fields. */
export interface CoordinateFormValues extends Record<Axis, string> {
  format: CoordinateFormat;
}

export const EXAMPLES_BY_FORMAT: Record<CoordinateFormat, Record<Axis, string>> = {
  decimal: { latitude: '38.6916', longitude: '-9.2160' },
  dms: { latitude: '38 41 29.7 N', longitude: '9 12 57.5 W' },
};

const OTHER_AXIS: Record<Axis, Axis> = { latitude: 'longitude', longitude: 'latitude' };

export function createFormValues(
  format: CoordinateFormat,
  coordinates?: Coordinates,
): CoordinateFormValues {
  return {
    format,
    latitude: coordinates ? formatCoordinate(coordinates.latitude, 'latitude', format) : '',
    longitude: coordinates ? formatCoordinate(coordinates.longitude, 'longitude', format) : '',
  };
}

/** A field holds its own coordinate, or a whole pair or map link. */
function parseField(
  values: CoordinateFormValues,
  axis: Axis,
): CoordinateResult | CoordinatePairResult {
  const single = parseCoordinate(values[axis], axis);
  const pair = parseCoordinatePair(values[axis]);
  const isSingleSyntax = single.ok || !['unrecognized', 'tooLong'].includes(single.errorCode);
  // "45 10" is both a pair and 45°10'.
  const isPairExpected = values.format === 'decimal' && values[OTHER_AXIS[axis]] === '';
  return !isSingleSyntax || (pair.ok && isPairExpected) ? pair : single;
}

/** Moves a pair or a map link in the `axis` field into both fields. */
export function distributePair(values: CoordinateFormValues, axis: Axis): CoordinateFormValues {
  const result = parseField(values, axis);
  return 'coordinates' in result ? createFormValues(values.format, result.coordinates) : values;
}

export function getFormCoordinates(values: CoordinateFormValues): Coordinates | null {
  const distributedValues = distributePair(distributePair(values, 'latitude'), 'longitude');
  const latitude = parseCoordinate(distributedValues.latitude, 'latitude');
  const longitude = parseCoordinate(distributedValues.longitude, 'longitude');
  return latitude.ok && longitude.ok
    ? { latitude: latitude.degrees, longitude: longitude.degrees }
    : null;
}

/** Rewrites each valid field in `format`, and keeps the text of an invalid one. */
export function convertFormValues(
  values: CoordinateFormValues,
  format: CoordinateFormat,
): CoordinateFormValues {
  function convertField(axis: Axis): string {
    const result = parseCoordinate(values[axis], axis);
    return result.ok ? formatCoordinate(result.degrees, axis, format) : values[axis];
  }

  return { format, latitude: convertField('latitude'), longitude: convertField('longitude') };
}

/** Until the field `isTouched`, text that one more digit would make valid is not an error. */
export function getFieldError(
  values: CoordinateFormValues,
  axis: Axis,
  isTouched: boolean,
): string | undefined {
  const result = parseField(values, axis);
  if (result.ok || (!isTouched && parseField({ ...values, [axis]: `${values[axis]}0` }, axis).ok)) {
    return undefined;
  }
  switch (result.errorCode) {
    case 'empty':
      return values[OTHER_AXIS[axis]] === '' ? undefined : `Enter the ${axis} too`;
    case 'unrecognized':
      return `Enter a ${axis} like ${EXAMPLES_BY_FORMAT[values.format][axis]}`;
    default:
      return COORDINATE_ERROR_MESSAGES[result.errorCode];
  }
}
