export * from './records';
export * from './testCatalog';
