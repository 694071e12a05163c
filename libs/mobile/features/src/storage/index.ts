export * from './formatVersion';
export * from './journal';
export * from './parseJson';
export * from './StorageWriteError';
