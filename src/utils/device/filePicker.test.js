import { readFileSync } from 'node:fs';

import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const OPTIONS = { mimeTypes: ['application/json'] };

test('resolves to the URI of the only copy', async () => {
  const uri = 'file:///cache/DocumentPicker/a.json';
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  expect(await createFilePicker().pickFile(OPTIONS)).toBe(uri);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['application/json'],
    copyToCacheDirectory: { android: true, ios: false }[Platform.OS],
  });
});

// The caller deletes the URI, so it must never be the user's original file.
test('the installed iOS picker always opens a copy', () => {
  const sourcePath = require.resolve('expo-document-picker/ios/DocumentPickerModule.swift');
  expect(readFileSync(sourcePath, 'utf8').match(/asCopy: \S+/g)).toEqual(['asCopy: true']);
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await createFilePicker().pickFile(OPTIONS)).toBeNull();
});
