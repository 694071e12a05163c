import type { AppLifecycle, Unsubscribe } from '@pinfold/services';
import { AppState } from 'react-native';

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

export const lifecycle: AppLifecycle = { subscribeToForeground };
