import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('reads back the text that was written', async () => {
  await createStorage().setItem('records', '{"name":"高円寺"}');
  expect(await createStorage().getItem('records')).toBe('{"name":"高円寺"}');
});

test('resolves to null for a missing key', async () => {
  expect(await createStorage().getItem('missing')).toBeNull();
});

test('rejects when the read fails', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  await expect(createStorage().getItem('records')).rejects.toThrow('CursorWindow');
});

test('rejects when the write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(createStorage().setItem('records', '{}')).rejects.toThrow('disk is full');
});
