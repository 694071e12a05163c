import { useAppNavigation, type MapTarget } from './routes';

/** Returns a function that leaves any pushed screens and opens the map, on `target` if given. */
export function useShowMap(): (target?: MapTarget) => void {
  const navigation = useAppNavigation();

  return (target) =>
    navigation.navigate('Tabs', { screen: 'Map', params: { target } }, { pop: true });
}
