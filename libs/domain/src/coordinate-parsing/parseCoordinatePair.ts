import { cleanInput, MAX_INPUT_LENGTH } from './normalizeNotation';
import { parseMapLink } from './parseMapLink';
import { parsePlainPair } from './parsePlainPair';
import { createFailure, type CoordinatePairResult } from './parseResult';

// A mail program can wrap a link inside a number, which leaves its first line a wrong position.
const WRAPPED_NUMBER = /[\d.]\r?\n\.?\d+(?:[,&!/?]\S|\s*$)/;

/** Parses a pair of coordinates, a geo: URI, or a Google, Apple or OpenStreetMap link. */
export function parseCoordinatePair(text: string): CoordinatePairResult {
  if (text.length > MAX_INPUT_LENGTH) {
    return createFailure('tooLong');
  }
  const input = cleanInput(text);
  if (input === '') {
    return createFailure('empty');
  }
  const linkResult = parseMapLink(input);
  if (linkResult !== null && WRAPPED_NUMBER.test(text)) {
    return createFailure('truncatedLink');
  }
  return linkResult ?? parsePlainPair(input);
}
