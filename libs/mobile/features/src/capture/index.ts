export * from './createCaptureSession';
export * from './createCoverDraft';
export * from './formValues';
export * from './hooks';
export type { ImageErrorCode } from './imageImport';
export * from './locateDevice';
export * from './saveLocationEdit';
