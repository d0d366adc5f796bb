import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createDeviceStorage();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('reads a value until it is removed', async () => {
  await storage.setItem('a', '1');
  expect(await storage.getItem('a')).toBe('1');
  await storage.removeItem('a');
  expect(await storage.getItem('a')).toBeNull();
});

it('lists the keys that remain after multiRemove', async () => {
  await storage.multiSet(Object.entries({ a: '1', b: '2', c: '3' }));
  await storage.multiRemove(['a', 'c']);
  expect(await storage.getAllKeys()).toEqual(['b']);
});

it('reads 600 keys in order, in three calls', async () => {
  const entries = Array.from({ length: 600 }, (_, index) => [`key${index}`, `value${index}`]);
  await storage.multiSet(entries);
  expect(await storage.multiGet(entries.map(([key]) => key))).toEqual(entries);
  expect(AsyncStorage.multiGet).toHaveBeenCalledTimes(3);
});

it.each(['multiGet', 'multiSet', 'multiRemove'])('passes no empty batch to %s', async (method) => {
  await storage[method]([]);
  expect(AsyncStorage[method]).not.toHaveBeenCalled();
});
