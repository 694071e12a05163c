export * from './Catalog';
export * from './categoryCommands';
export * from './hooks';
export * from './locationCommands';
export * from './openCatalog';
export * from './recordEdits';
export * from './selectors';
export { endUndoOffer, undoLastChange } from './undo';
export * from './watchCreatedLocations';
