export * from './cleanText';
export * from './codePoints';
export * from './formatCount';
export * from './formatDay';
