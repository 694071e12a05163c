import { parseCoordinatePair, searchLocations, type Coordinates } from '@pinfold/domain';
import { useDisplayCategories, useLocations } from '@pinfold/features/catalog';
import { useAppNavigation } from '../navigation/routes';

interface SearchActions {
  addLocation: (coordinates: Coordinates) => void;
  searchAddresses: () => void;
  /** For the keyboard's Search key. It does nothing while `query` only matches saved locations. */
  submitQuery: () => void;
}

export function useSearchActions(query: string): SearchActions {
  const navigation = useAppNavigation();
  const locations = useLocations();
  const categories = useDisplayCategories();

  function addLocation(coordinates: Coordinates): void {
    navigation.navigate('LocationEditor', { draft: { ...coordinates, source: 'coordinates' } });
  }

  function searchAddresses(): void {
    navigation.navigate('AddressSearch', { query });
  }

  function submitQuery(): void {
    const parsed = parseCoordinatePair(query);
    if (parsed.ok) {
      addLocation(parsed.coordinates);
    } else if (
      parsed.errorCode === 'unrecognized' &&
      searchLocations(locations, categories, query).length === 0
    ) {
      searchAddresses();
    }
  }

  return { addLocation, searchAddresses, submitQuery };
}
