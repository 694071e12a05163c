import type { ApiClient } from '@pinfold/api-client';
import { FeaturesContext } from '@pinfold/features/app';
import { useSetting } from '@pinfold/features/settings';
import { ServicesContext, type AppServices } from '@pinfold/services';
import { SnackbarProvider } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { useOpenFeatures } from './useOpenFeatures';

interface AppProps {
  services: AppServices;
  apiClient: ApiClient;
}

/** The entry point renders it inside a safe-area provider. */
export function App({ services, apiClient }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <AppearanceProvider appearance="system">
          <ErrorBoundary>
            <FeaturesLoader apiClient={apiClient} />
          </ErrorBoundary>
        </AppearanceProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function FeaturesLoader({ apiClient }: Pick<AppProps, 'apiClient'>): ReactElement | null {
  const features = useOpenFeatures(apiClient);

  return (
    features && (
      <FeaturesContext value={features}>
        <LoadedApp />
      </FeaturesContext>
    )
  );
}

function LoadedApp(): ReactElement {
  const appearance = useSetting('appearance');

  return (
    <AppearanceProvider appearance={appearance}>
      <SnackbarProvider>
        <RootNavigator />
      </SnackbarProvider>
    </AppearanceProvider>
  );
}
