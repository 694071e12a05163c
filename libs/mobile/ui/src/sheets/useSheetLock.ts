import { useEffect, useId, useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let ownerId: string | null = null;

function setOwnerId(sheetId: string | null): void {
  ownerId = sheetId;
  listeners.forEach((listener) => listener());
}

function clearOwnerId(sheetId: string): void {
  if (ownerId === sheetId) {
    setOwnerId(null);
  }
}

function subscribeToOwner(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

interface SheetLock {
  canOpen: boolean;
  acquireLock: () => void;
  releaseLock: () => void;
}

/** Admits one sheet at a time: iOS refuses a second modal, and React Native never retries it. */
export function useSheetLock(isScreenFocused: boolean): SheetLock {
  const sheetId = useId();
  const isAvailable = useSyncExternalStore(
    subscribeToOwner,
    () => ownerId === null || ownerId === sheetId,
  );

  // A sheet that is unmounted, or whose screen is covered, may never report its dismissal.
  useEffect(
    () => (isScreenFocused ? () => clearOwnerId(sheetId) : undefined),
    [isScreenFocused, sheetId],
  );

  return {
    canOpen: isAvailable && isScreenFocused,
    acquireLock: () => setOwnerId(sheetId),
    releaseLock: () => clearOwnerId(sheetId),
  };
}
