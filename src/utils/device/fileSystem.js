import { nanoid } from '@reduxjs/toolkit';
import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Exports';
// expo-print and, on Android, expo-document-picker write to the last two cache directories.
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

// Each export has its own directory, so that a later export with the same `fileName` cannot
// overwrite a file that another app has yet to read.
function createExportFile(fileName) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, nanoid());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

async function deleteOldEntries(directoryName, modifiedBeforeMs) {
  const directory = new Directory(Paths.cache, directoryName);
  if (!directory.exists) return;
  await Promise.allSettled(
    directory.list().map(async (entry) => {
      if (entry.info().modificationTime < modifiedBeforeMs) entry.delete();
    }),
  );
}

/**
 * Temporary files in the cache. The delete functions never reject: an entry that survives is
 * found by the next `deleteExportFiles`.
 */
export function createFileSystem() {
  return {
    /** Writes `text` as UTF-8 and resolves to the file's URI. */
    async writeExportFile({ fileName, text }) {
      const file = createExportFile(fileName);
      // Bytes keep a byte-order mark out of the native string conversions.
      file.write(new TextEncoder().encode(text));
      return file.uri;
    },
    /** Moves the file at `uri` among the exports as `fileName`, and resolves to its new URI. */
    async moveToExportFile({ fileName, uri }) {
      const file = createExportFile(fileName);
      await new File(uri).move(file);
      return file.uri;
    },
    getByteCount: async (uri) => new File(uri).size,
    readText: async (uri) => new File(uri).text(),
    async deleteFile(uri) {
      try {
        new File(uri).delete();
      } catch {
        // The system may have emptied the cache already.
      }
    },
    async deleteExportFiles({ modifiedBeforeMs = Infinity } = {}) {
      await Promise.allSettled(
        TEMPORARY_DIRECTORY_NAMES.map((name) => deleteOldEntries(name, modifiedBeforeMs)),
      );
    },
  };
}
