export * from './foldSearchText';
