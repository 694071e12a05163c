import type { Axis } from '../geometry';
import { convertAngle, diagnoseSyntax, matchAngle } from './angle';
import { cleanInput, MAX_NOTATION_LENGTH, normalizeNotation } from './normalizeNotation';
import { createFailure, type CoordinateResult } from './parseResult';

/** Parses one latitude or longitude, in decimal degrees or with minutes and seconds. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  if (text.length > MAX_NOTATION_LENGTH) {
    return createFailure('tooLong');
  }
  const input = cleanInput(text);
  if (input === '') {
    return createFailure('empty');
  }
  const notation = normalizeNotation(input);
  const angle = matchAngle(notation);
  return angle ? convertAngle(angle, axis) : diagnoseSyntax(notation);
}
