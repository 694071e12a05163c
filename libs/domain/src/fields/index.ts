export * from './categoryFields';
export * from './email';
export * from './homepage';
export * from './locationFields';
export * from './maxLengths';
export * from './phone';
