// The polyfills come first: uuid needs crypto, and React Native's own URL accepts any text.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { createApiClient } from '@pinfold/api-client';
import { App } from '@pinfold/screens';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { bundleSettings } from './bundleSettings';
import { createServices } from './createServices';

const services = createServices();
const apiClient = createApiClient({ baseUrl: bundleSettings.apiUrl });

function PhoneApp(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} apiClient={apiClient} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent('Pinfold', () => PhoneApp);
