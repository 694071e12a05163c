export * from './addressFields';
export * from './foldSearchText';
export * from './noteExcerpt';
export * from './searchEntries';
export * from './searchLocations';
