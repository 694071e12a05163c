import type { Links, Unsubscribe } from '@pinfold/services';
import { Linking } from 'react-native';

function subscribeToUrls(listener: (url: string) => void): Unsubscribe {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export const links: Links = {
  // Unlike canOpenURL, openURL needs no scheme declarations in Info.plist or the manifest.
  openUrl: (url) => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe: subscribeToUrls,
};
