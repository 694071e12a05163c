export * from './ClusterRing';
export * from './Pin';
export * from './PositionDot';
