import { CommonActions, useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../navigation/routes';

const CAPTURE_ROUTE_NAMES = ['Search', 'AddressSearch', 'CoordinateEntry', 'PinPlacement'];

/**
 * Returns a function that replaces the editor, and the screens that led to its draft, with a new
 * location's Detail. Back then returns to where the user started.
 */
export function useShowSavedLocation(): (locationId: string) => void {
  const navigation = useAppNavigation();
  const { key: editorKey } = useRoute();

  return (locationId) =>
    navigation.dispatch((state) => {
      const editorIndex = state.routes.findIndex(({ key }) => key === editorKey);
      const routesBelow = state.routes.slice(0, editorIndex);
      while (CAPTURE_ROUTE_NAMES.some((name) => name === routesBelow.at(-1)?.name)) {
        routesBelow.pop();
      }
      const routes = [
        ...routesBelow,
        { name: 'LocationDetail', params: { locationId } },
        // An import link can open above the editor while Save waits for a cover.
        ...state.routes.slice(editorIndex + 1),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
