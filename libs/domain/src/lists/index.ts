export * from './groupLocations';
export * from './memoizeByIdentity';
export * from './sortLocations';
