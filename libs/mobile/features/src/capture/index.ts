export * from './locateDevice';
