import { formatTimestamp } from '../wording/format';
import { serializeBackup } from './backupFile';
import { createFileName } from './fileNames';
import { buildReadingsCsv } from './readingsCsv';

// Each create function writes a temporary file and resolves to the options of shareFile.

// Android closes the share sheet before the receiving app reads the file, and never says when it has.
const EXPORT_LIFETIME_MS = 60 * 60 * 1000;

export async function createBackupFile({ clock, fileSystem }, records) {
  const epochMs = clock.now();
  const uri = await fileSystem.writeExportFile({
    fileName: createFileName({ subject: 'backup', epochMs, extension: 'json' }),
    text: serializeBackup(records, formatTimestamp(epochMs)),
  });
  return { uri, mimeType: 'application/json', dialogTitle: 'Save your backup' };
}

export async function createCsvFile({ clock, fileSystem }, diagnoses) {
  const uri = await fileSystem.writeExportFile({
    fileName: createFileName({ subject: 'readings', epochMs: clock.now(), extension: 'csv' }),
    text: buildReadingsCsv(diagnoses),
  });
  return { uri, mimeType: 'text/csv', dialogTitle: 'Share your readings' };
}

export function deleteExpiredExports({ clock, fileSystem }) {
  return fileSystem.deleteExportFiles({ modifiedBeforeMs: clock.now() - EXPORT_LIFETIME_MS });
}
