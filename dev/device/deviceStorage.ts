/** Names a device's cache, or prefixes its localStorage keys. */
export function getStorageName(deviceName: string, purpose: string): string {
  return `${encodeURIComponent(deviceName)}/${purpose}`;
}

export async function eraseDevice(deviceName: string): Promise<void> {
  const isOwnName = (name: string): boolean => name.startsWith(getStorageName(deviceName, ''));
  const cacheNames = (await caches.keys()).filter(isOwnName);
  await Promise.all(cacheNames.map((name) => caches.delete(name)));
  for (const key of Object.keys(localStorage).filter(isOwnName)) {
    localStorage.removeItem(key);
  }
}
