import { createMemoryKeyValueStore } from '@pinfold/test/fakes';
import { StorageWriteError } from '../storage';
import { openSettings } from './openSettings';

it('keeps a changed value after a restart', () => {
  const storage = createMemoryKeyValueStore();

  openSettings(storage).updateValues({ appearance: 'dark' });

  expect(openSettings(storage).store.getState().appearance).toBe('dark');
});

it('resets only the value that is unreadable', () => {
  const storage = createMemoryKeyValueStore([
    ['settings', '{"appearance":7,"coordinateFormat":"dms"}'],
  ]);

  expect(openSettings(storage).store.getState()).toMatchObject({
    appearance: 'system',
    coordinateFormat: 'dms',
  });
});

it('keeps the previous value when the write fails', () => {
  const storage = createMemoryKeyValueStore();
  const settings = openSettings(storage);
  storage.failWritesAfter(0);

  expect(() => settings.updateValues({ appearance: 'dark' })).toThrow(StorageWriteError);
  expect(settings.store.getState().appearance).toBe('system');
});
