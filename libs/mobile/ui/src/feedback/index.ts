export * from './EmptyState';
export * from './LoadingState';
export * from './Notice';
export * from './SnackbarProvider';
export * from './useAnnouncement';
