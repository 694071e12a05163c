import type { Coordinates } from './coordinates';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const SIMILAR_DISTANCE_METERS = 10;
const SIMILAR_LATITUDE_DELTA = SIMILAR_DISTANCE_METERS / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;

export interface SimilarLocation<Candidate> {
  location: Candidate;
  distanceMeters: number;
}

/** The haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the nearest of `candidates` within 10 m of `position`. */
export function findSimilarLocation<Candidate extends Coordinates>(
  candidates: readonly Candidate[],
  position: Coordinates,
): SimilarLocation<Candidate> | undefined {
  return candidates
    .filter(({ latitude }) => Math.abs(latitude - position.latitude) <= SIMILAR_LATITUDE_DELTA)
    .map((location) => ({ location, distanceMeters: getDistanceMeters(location, position) }))
    .filter(({ distanceMeters }) => distanceMeters <= SIMILAR_DISTANCE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)[0];
}

export function formatDistance(distanceMeters: number): string {
  if (Math.round(distanceMeters) < 1000) {
    return `${Math.round(distanceMeters)} m`;
  }
  const kilometers = distanceMeters / 1000;
  return `${Number(kilometers.toFixed(kilometers < 10 ? 1 : 0))} km`;
}
