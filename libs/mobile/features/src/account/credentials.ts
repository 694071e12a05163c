import type { Session } from '@pinfold/api-client';
import type { KeyValueStore } from '@pinfold/services';
import { z } from 'zod';
import { ensureFormatVersion, parseJson, writeEntries } from '../storage';

const DEVICE_ID_KEY = 'deviceId';
const SESSION_KEY = 'session';

const sessionSchema: z.ZodType<Session> = z.object({
  token: z.string(),
  accountId: z.string(),
  email: z.string(),
});

export interface Credentials {
  deviceId: string;
  readSession: () => Session | undefined;
  /** Throws `StorageWriteError`. */
  writeSession: (session: Session) => void;
  removeSession: () => void;
}

/** Creates `deviceId` at first launch. Throws if it cannot be stored. */
export function openCredentials(secureStore: KeyValueStore, createId: () => string): Credentials {
  ensureFormatVersion(secureStore);
  let deviceId = secureStore.getString(DEVICE_ID_KEY);
  if (deviceId === undefined) {
    deviceId = createId();
    secureStore.setString(DEVICE_ID_KEY, deviceId);
  }

  return {
    deviceId,
    readSession: () => sessionSchema.safeParse(parseJson(secureStore.getString(SESSION_KEY))).data,
    writeSession: (session) => writeEntries(secureStore, [[SESSION_KEY, JSON.stringify(session)]]),
    removeSession: () => secureStore.removeKey(SESSION_KEY),
  };
}
