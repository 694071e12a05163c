import type { SyncedRecord } from './syncedRecord';

/** What it takes to draw a category's pin or tile. */
export interface CategoryStyle {
  iconKey: string;
  colorHex: string;
}

/** The part of a category that its owner edits. */
export interface CategoryFields extends CategoryStyle {
  name: string;
  isVisibleOnMap: boolean;
  sortOrder: number;
}

export interface Category extends CategoryFields, SyncedRecord {
  /** The fields as last synced, or as created: the base of a field-by-field merge. */
  baseFields: CategoryFields;
}

/** A category as screens show it: a stored one, or Uncategorised, whose `id` is null. */
export interface DisplayCategory extends CategoryStyle {
  id: string | null;
  name: string;
  isVisibleOnMap: boolean;
}

export const CATEGORY_FIELD_NAMES = [
  'name',
  'iconKey',
  'colorHex',
  'isVisibleOnMap',
  'sortOrder',
] as const satisfies readonly (keyof CategoryFields)[];

export const DEFAULT_ICON_KEY = 'pin';

export const UNCATEGORIZED: DisplayCategory = {
  id: null,
  name: 'Uncategorised',
  iconKey: DEFAULT_ICON_KEY,
  colorHex: '#64748B',
  isVisibleOnMap: true,
};
