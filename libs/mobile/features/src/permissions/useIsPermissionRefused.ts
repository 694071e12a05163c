import { useServices, type PermissionName } from '@pinfold/services';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFeatures } from '../app/FeaturesContext';

/** Checks `name` on mount and whenever the app returns to the foreground. Never prompts. */
export function useIsPermissionRefused(name: PermissionName): boolean {
  const { lifecycle } = useServices();
  const { permissionMonitor } = useFeatures();
  const status = useStore(permissionMonitor.store, (statuses) => statuses[name]);

  useEffect(() => {
    const refreshStatus = (): void => void permissionMonitor.refreshStatus(name);
    refreshStatus();
    return lifecycle.subscribeToForeground(refreshStatus);
  }, [lifecycle, permissionMonitor, name]);

  return status === 'denied' || status === 'blocked';
}
