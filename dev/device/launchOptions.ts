export interface LaunchOptions {
  deviceName: string;
  /** `demo`, or a number of locations to generate. */
  seedName: string | null;
  importUrl: string | null;
}

const DEVICE_NAME_KEY = 'deviceName';

export function readLaunchOptions(): LaunchOptions {
  const { origin, pathname, search, searchParams, hash } = new URL(location.href);

  // An import link names no device, so it opens on the one that this tab showed last.
  const deviceName =
    searchParams.get('device') ?? sessionStorage.getItem(DEVICE_NAME_KEY) ?? 'default';
  sessionStorage.setItem(DEVICE_NAME_KEY, deviceName);

  const isImportLink = pathname.startsWith('/import');
  if (isImportLink) {
    // A reload is a restart, which does not deliver the link again.
    history.replaceState(null, '', `/${search}`);
  }

  return {
    deviceName,
    seedName: searchParams.get('seed'),
    importUrl: isImportLink ? origin + pathname + hash : null,
  };
}
