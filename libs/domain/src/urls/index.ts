export * from './locationUrls';
