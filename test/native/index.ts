export * from './fakeFileSystem';
export * from './fakeNativeMaps';
