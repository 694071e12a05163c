export * from './categoryColors';
export * from './categoryLists';
export type { SearchableIcon } from './iconTerms';
export * from './searchIcons';
export * from './suggestIcon';
