import { createMMKV } from 'react-native-mmkv';
import { openKeyValueStore } from './keyValueStore';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

function openStore() {
  const store = openKeyValueStore({ id: 'catalog' });
  return { store, mmkv: jest.mocked(createMMKV).mock.results[0].value };
}

it('asks MMKV to recover a corrupt file', () => {
  openStore();

  expect(createMMKV).toHaveBeenCalledWith({ id: 'catalog', recoveryStrategy: 'recover-on-error' });
});

it('reads a stored value', () => {
  const { store } = openStore();

  store.setString('key', 'value');

  expect(store.getString('key')).toBe('value');
});

it('omits a removed key from getAllKeys', () => {
  const { store } = openStore();
  store.setString('kept', 'value');
  store.setString('removed', 'value');

  store.removeKey('removed');

  expect(store.getAllKeys()).toEqual(['kept']);
});

it('accepts the removal of a missing key', () => {
  expect(() => openStore().store.removeKey('missing')).not.toThrow();
});

it('throws if a write fails', () => {
  const { store, mmkv } = openStore();
  jest.spyOn(mmkv, 'set').mockImplementation(() => {
    throw new Error('Failed to set value');
  });

  expect(() => store.setString('key', 'value')).toThrow('Failed to set value');
});

it('throws if a removal fails', () => {
  const { store, mmkv } = openStore();
  store.setString('key', 'value');
  jest.spyOn(mmkv, 'remove').mockReturnValue(false);

  expect(() => store.removeKey('key')).toThrow('failed to remove key "key"');
});
