export {
  COORDINATE_ERROR_MESSAGES,
  type CoordinateErrorCode,
  type CoordinatePairResult,
  type CoordinateResult,
} from './parseResult';
export { parseCoordinate } from './parseCoordinate';
export { parseCoordinatePair } from './parseCoordinatePair';
