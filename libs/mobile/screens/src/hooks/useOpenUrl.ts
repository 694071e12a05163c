import { useServices } from '@pinfold/services';
import { useShowSnackbar } from '@pinfold/ui';

export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const showSnackbar = useShowSnackbar();

  return (url) => {
    links.openUrl(url).catch(() => showSnackbar('No app on this device can open that.'));
  };
}
