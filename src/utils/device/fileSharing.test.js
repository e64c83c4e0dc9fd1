import { shareAsync } from 'expo-sharing';

import { createFileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const FILE = { uri: 'file:///cache/a.csv', mimeType: 'text/csv', dialogTitle: 'Share readings' };

test('opens the share sheet with the type and the title', async () => {
  await createFileSharing().shareFile(FILE);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/a.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'Share readings',
  });
});

test('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(createFileSharing().shareFile(FILE)).rejects.toThrow('Failed to share');
});
