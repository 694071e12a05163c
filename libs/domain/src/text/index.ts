export * from './cleanText';
export * from './codePoints';
export * from './convertArabicDigits';
export * from './formatCount';
export * from './formatDay';
