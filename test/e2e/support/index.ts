export { buildCategory, buildLocation } from '../../builders/records';
export { VIEWPORTS } from './browser';
export * from './device';
export * from './fixtures';
export * from './mailSteps';
export * from './mapSteps';
export * from './scene';
export * from './stack';
export * from './steps';
