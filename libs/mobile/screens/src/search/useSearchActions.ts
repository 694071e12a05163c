import { parseCoordinatePair, type Coordinates } from '@pinfold/domain';
import { useAppNavigation } from '../navigation/routes';

interface SearchActions {
  addLocation: (coordinates: Coordinates) => void;
  searchAddresses: () => void;
  /** For the keyboard's Search key. It never sends `query`, which may be private, to the API. */
  submitQuery: () => void;
}

export function useSearchActions(query: string): SearchActions {
  const navigation = useAppNavigation();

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
    }
  }

  return { addLocation, searchAddresses, submitQuery };
}
