export { isLinkedToOtherAccount } from './catalogLink';
export * from './openAccount';
export * from './signInCode';
export * from './useAccountState';
