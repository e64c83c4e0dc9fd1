import { Directory, File, Paths } from 'expo-file-system';

import { createFileSystem } from './fileSystem';

// jest-expo backs expo-file-system with the library's own in-memory mock.
const fileSystem = createFileSystem();

function createCacheFile(directoryName, fileName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write('content');
  return file;
}

const writeCsv = (text) => fileSystem.writeExportFile({ fileName: 'readings.csv', text });

afterEach(() => fileSystem.deleteExportFiles());

test('writes UTF-8 with the byte-order mark intact', async () => {
  const bytes = await new File(await writeCsv('\uFEFF寺')).bytes();
  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xe5, 0xaf, 0xba]);
});

test('measures a file in bytes', async () => {
  expect(await fileSystem.getByteCount(await writeCsv('高円寺'))).toBe(9);
});

test('keeps an earlier export with the same name', async () => {
  const firstUri = await writeCsv('first');
  await writeCsv('second');
  expect(await fileSystem.readText(firstUri)).toBe('first');
});

test('moves a printed file to its export name', async () => {
  const printedUri = createCacheFile('Print', 'uuid.pdf').uri;
  const uri = await fileSystem.moveToExportFile({ uri: printedUri, fileName: 'report.pdf' });
  expect(uri).toMatch(/\/report\.pdf$/);
  expect([new File(printedUri).exists, new File(uri).exists]).toEqual([false, true]);
});

test('deletes one file, and resolves when it is already gone', async () => {
  const file = createCacheFile('DocumentPicker', 'uuid.json');
  await fileSystem.deleteFile(file.uri);
  await fileSystem.deleteFile(file.uri);
  expect(file.exists).toBe(false);
});

describe('deleteExportFiles', () => {
  test('deletes exports, printer output and picked copies', async () => {
    const files = [
      new File(await writeCsv('text')),
      createCacheFile('Print', 'uuid.pdf'),
      createCacheFile('DocumentPicker', 'uuid.json'),
    ];
    await fileSystem.deleteExportFiles();
    expect(files.map((file) => file.exists)).toEqual([false, false, false]);
  });

  test('keeps the rest of the cache', async () => {
    const file = createCacheFile('Assets', 'test-signal.wav');
    await fileSystem.deleteExportFiles();
    expect(file.exists).toBe(true);
  });

  test('keeps an export that is newer than modifiedBeforeMs', async () => {
    const oldFile = new File(await writeCsv('old'));
    const newFile = new File(await writeCsv('new'));
    const modifiedBeforeMs = newFile.parentDirectory.info().modificationTime;
    await fileSystem.deleteExportFiles({ modifiedBeforeMs });
    expect([oldFile.exists, newFile.exists]).toEqual([false, true]);
  });

  test('continues after an entry that cannot be deleted', async () => {
    const files = ['a.pdf', 'b.pdf'].map((fileName) => createCacheFile('Print', fileName));
    jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Unable to delete file or directory');
    });
    await fileSystem.deleteExportFiles();
    expect(files.filter((file) => file.exists)).toHaveLength(1);
  });
});
