export * from './openSettings';
export * from './useSetting';
