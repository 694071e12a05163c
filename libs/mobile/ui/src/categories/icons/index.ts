export type { CategoryIcon } from './CategoryIcon';
export * from './iconGroups';
export * from './iconLookup';
