import { getDocumentAsync } from 'expo-document-picker';

import { createFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const OPTIONS = { mimeTypes: ['application/json'] };

test('resolves to the URI of the cached copy', async () => {
  const uri = 'file:///cache/DocumentPicker/a.json';
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  expect(await createFilePicker().pickFile(OPTIONS)).toBe(uri);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['application/json'],
    copyToCacheDirectory: true,
  });
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await createFilePicker().pickFile(OPTIONS)).toBeNull();
});
