import { useServices, type PermissionName } from '@pinfold/services';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFeatures } from '../app/FeaturesContext';

interface PermissionRefusal {
  isRefused: boolean;
  openSystemSettings: () => void;
}

/** Checks `name` on mount and whenever the app returns to the foreground. Never prompts. */
export function usePermissionRefusal(name: PermissionName): PermissionRefusal {
  const { lifecycle } = useServices();
  const monitor = useFeatures().permissionMonitor;
  const status = useStore(monitor.store, (statuses) => statuses[name]);

  useEffect(() => {
    const refreshStatus = (): void => void monitor.refreshStatus(name);
    refreshStatus();
    return lifecycle.subscribeToForeground(refreshStatus);
  }, [lifecycle, monitor, name]);

  return {
    isRefused: status === 'denied' || status === 'blocked',
    openSystemSettings: () => void monitor.openSystemSettings(name),
  };
}
