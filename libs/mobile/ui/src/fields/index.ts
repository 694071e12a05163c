export * from './FieldError';
export * from './SearchField';
export * from './TextField';
