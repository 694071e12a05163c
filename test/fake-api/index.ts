export * from './fakeApi';
export * from './fakeServer';
export type { FakeRequest, FakeResponse } from './messages';
