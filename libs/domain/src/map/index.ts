export * from './cameraFitting';
export * from './clusterExpansion';
export * from './clusters';
export * from './mapCatalog';
export * from './mapMarkers';
export * from './ringSegments';
export * from './viewport';
