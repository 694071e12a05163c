import type { PermissionName, Permissions, PermissionStatus } from '@pinfold/services';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

/** Any one permission of the result suffices. A system picker or camera app needs none. */
function getNativePermissions(name: PermissionName): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  switch (name) {
    case 'location':
      return Platform.OS === 'ios'
        ? [IOS.LOCATION_WHEN_IN_USE]
        : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
    case 'camera':
      return Platform.OS === 'ios' ? [IOS.CAMERA] : [];
    case 'photoLibrary':
      // API level 29 introduced both the redaction of GPS metadata and its permission.
      return Platform.OS === 'android' && Platform.Version >= 29
        ? [ANDROID.ACCESS_MEDIA_LOCATION]
        : [];
  }
}

/** `unavailable` leaves nothing to grant: the capability itself then reports its failure. */
function isGranted(status: NativeStatus): boolean {
  return status !== 'denied' && status !== 'blocked';
}

function combineStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.length === 0 || statuses.some(isGranted)) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  const status = combineStatuses(Object.values(await checkMultiple(getNativePermissions(name))));
  // From a check, the library's `denied` means only that the permission can be requested.
  return status === 'denied' ? 'undetermined' : status;
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  return combineStatuses(Object.values(await requestMultiple(getNativePermissions(name))));
}

export const permissions: Permissions = {
  checkPermission,
  requestPermission,
  openSystemSettings: () => openSettings('application'),
};
