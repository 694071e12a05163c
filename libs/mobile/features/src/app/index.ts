export * from './FeaturesContext';
export * from './openFeatures';
export * from './useNetworkState';
