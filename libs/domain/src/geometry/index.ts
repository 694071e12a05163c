export * from './coordinates';
export * from './distance';
export * from './formatCoordinates';
