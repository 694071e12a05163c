import { cleanInput, MAX_INPUT_LENGTH } from './normalizeNotation';
import { parseMapLink } from './parseMapLink';
import { parsePlainPair } from './parsePlainPair';
import { createFailure, type CoordinatePairResult } from './parseResult';

/** Parses a pair of coordinates, a geo: URI, or a Google, Apple or OpenStreetMap link. */
export function parseCoordinatePair(text: string): CoordinatePairResult {
  if (text.length > MAX_INPUT_LENGTH) {
    return createFailure('tooLong');
  }
  const input = cleanInput(text);
  if (input === '') {
    return createFailure('empty');
  }
  return parseMapLink(input) ?? parsePlainPair(input);
}
