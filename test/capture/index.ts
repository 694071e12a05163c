export * from './captureFixtures';
