import { formatCoordinates, type Location } from '@pinfold/domain';
import { useSetting } from '@pinfold/features/settings';

/** The line under a location's name: its address, or else its coordinates. */
export function useLocationSubtitle(location: Location): string {
  const coordinateFormat = useSetting('coordinateFormat');

  return location.address ?? formatCoordinates(location, coordinateFormat);
}
