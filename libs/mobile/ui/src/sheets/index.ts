export * from './ConfirmationSheet';
export * from './Sheet';
export * from './useSheetState';
