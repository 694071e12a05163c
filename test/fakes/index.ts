export * from './fakeDevice';
export * from './fakeImages';
export * from './fakePermissions';
export * from './fakeServices';
export * from './memoryKeyValueStore';
export * from './memoryPhotoFiles';
