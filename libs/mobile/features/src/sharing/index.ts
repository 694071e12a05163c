export * from './importLocation';
export * from './prepareShare';
