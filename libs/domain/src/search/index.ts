export * from './addressFields';
export * from './foldSearchText';
export * from './infoTextExcerpt';
export * from './searchEntries';
export * from './searchLocations';
