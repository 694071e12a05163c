import { getImportFragment } from '@pinfold/domain';
import { useServices } from '@pinfold/services';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../navigation/routes';

/** Pushes Import for each import link, above whatever is open, so that no draft is lost. */
export function useImportLinks(): void {
  const { links } = useServices();
  const navigation = useAppNavigation();

  useEffect(() => {
    function isShown(fragment: string): boolean {
      const params = navigation.getState().routes.at(-1)?.params;
      return params !== undefined && 'fragment' in params && params.fragment === fragment;
    }

    function openUrl(url: string | null): void {
      const fragment = getImportFragment(url ?? '');
      if (fragment !== null && !isShown(fragment)) {
        Keyboard.dismiss();
        navigation.push('Import', { fragment });
      }
    }

    void links.getInitialUrl().then(openUrl);
    return links.subscribe(openUrl);
  }, [links, navigation]);
}
