import { formatTimestamp } from '../store/records';
import { serializeBackup } from './backupFile';
import { createFileName } from './fileNames';
import { buildReadingsCsv } from './readingsCsv';
import { buildComparisonReport } from './report/comparisonReport';
import { buildDiagnosisReport } from './report/diagnosisReport';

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

/** Creates the report of one diagnosis, or the comparison of several. */
export async function createReportFile(services, { diagnoses, calibrationOffsetDb }) {
  const { clock, fileSystem, printer } = services;
  const [diagnosis] = diagnoses;
  const isComparison = diagnoses.length > 1;
  const options = { createdAtMs: clock.now(), fonts: await printer.loadFonts() };
  const html = isComparison
    ? buildComparisonReport(diagnoses, { ...options, calibrationOffsetDb })
    : buildDiagnosisReport(diagnosis, options);
  const subject = isComparison ? 'comparison' : diagnosis.property.name;
  const uri = await fileSystem.moveToExportFile({
    uri: await printer.printToPdf(html),
    fileName: createFileName({ subject, epochMs: options.createdAtMs, extension: 'pdf' }),
  });
  return { uri, mimeType: 'application/pdf', dialogTitle: 'Share the report' };
}

export async function getTestSoundFile({ audioPlayer }) {
  return { uri: await audioPlayer.getFileUri(), mimeType: 'audio/wav', dialogTitle: 'Test sound' };
}

export function deleteExpiredExports({ clock, fileSystem }) {
  return fileSystem.deleteExportFiles({ modifiedBeforeMs: clock.now() - EXPORT_LIFETIME_MS });
}
