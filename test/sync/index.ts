export * from './remoteRecords';
export * from './testDevice';
