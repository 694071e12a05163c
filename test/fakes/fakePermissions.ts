import type { PermissionName, PermissionStatus } from '@pinfold/services';

/** `statuses` is what the system reports; `promptAnswers` is what the user chooses when asked. */
export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    location: 'undetermined',
    camera: 'undetermined',
    photoLibrary: 'undetermined',
  };
  const promptAnswers: Partial<Record<PermissionName, PermissionStatus>> = {};
  const permissions = {
    statuses,
    promptAnswers,
    settingsOpenCount: 0,
    checkPermission: async (name: PermissionName) => statuses[name],
    requestPermission: async (name: PermissionName) => {
      if (statuses[name] === 'undetermined' || statuses[name] === 'denied') {
        statuses[name] = promptAnswers[name] ?? 'granted';
      }
      return statuses[name];
    },
    openSystemSettings: async () => {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}
