import { COORDINATE_FORMATS, LOCATION_SORT_ORDERS } from '@pinfold/domain';
import type { KeyValueStore } from '@pinfold/services';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { parseJson, writeEntries } from '../storage';

const SETTINGS_KEY = 'settings';

const mapCameraSchema = z.object({
  center: z.object({ latitude: z.number(), longitude: z.number() }),
  zoom: z.number(),
});

// Each value has its own default, so that an unreadable one does not reset the others.
const settingsSchema = z.object({
  coordinateFormat: z.enum(COORDINATE_FORMATS).catch('decimal'),
  defaultCategoryId: z.string().nullable().catch(null),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  isUncategorizedVisible: z.boolean().catch(true),
  recentCategoryIds: z.array(z.string()).catch([]),
  locationSortOrder: z.enum(LOCATION_SORT_ORDERS).catch('name'),
  mapCamera: mapCameraSchema.nullable().catch(null),
  lastSyncAt: z.iso.datetime().nullable().catch(null),
});

export type SettingsValues = z.infer<typeof settingsSchema>;

/** Preferences of this device. They never sync. */
export interface Settings {
  store: StoreApi<SettingsValues>;
  /** Throws `StorageWriteError`, with the values unchanged. */
  updateValues: (changes: Partial<SettingsValues>) => void;
}

export function openSettings(storage: KeyValueStore): Settings {
  const storedValues = settingsSchema.safeParse(parseJson(storage.getString(SETTINGS_KEY))).data;
  const store = createStore(() => storedValues ?? settingsSchema.parse({}));

  function updateValues(changes: Partial<SettingsValues>): void {
    writeEntries(storage, [[SETTINGS_KEY, JSON.stringify({ ...store.getState(), ...changes })]]);
    store.setState(changes);
  }

  return { store, updateValues };
}
