export * from './category';
export * from './location';
export * from './photo';
export * from './recordFields';
export * from './syncedRecord';
