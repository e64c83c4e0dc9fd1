import { readFileSync } from 'node:fs';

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

test('rejects again when iOS reports a file that it failed to read as missing', async () => {
  const storage = createStorage();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Failed to read storage file.'));
  await Promise.allSettled([storage.getItem('dropped')]);
  await expect(storage.getItem('dropped')).rejects.toThrow('Failed to read storage file');
});

test('resolves to null for a missing key after any other failure', async () => {
  const storage = createStorage();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  await Promise.allSettled([storage.getItem('missing')]);
  expect(await storage.getItem('missing')).toBeNull();
});

test('the installed iOS source has the error messages that the adapter matches', () => {
  const sourcePath =
    require.resolve('@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm');
  const source = readFileSync(sourcePath, 'utf8');
  expect(source).toContain('@"Failed to read storage file.');
  expect(source).toContain('@"Incorrect encoding of storage file');
});

test('rejects when the write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(createStorage().setItem('records', '{}')).rejects.toThrow('disk is full');
});
