export * from './fakeViews';
export * from './renderApp';
export * from './steps';
