export * from './records';
export * from './testCatalog';
export * from './sharing';
