import { commitChange } from '../store/persistence';
import { selectRecords } from '../store/selectors';
import { StorageError } from '../store/storageError';
import { MAX_BACKUP_BYTE_COUNT, parseBackup } from './backupFile';
import { assertRecordsFit, mergeBackup } from './backupMerge';

// Messaging and cloud apps often hand a .json file over under one of the last two types.
const BACKUP_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

async function readPickedFile(uri, fileSystem) {
  try {
    const byteCount = await fileSystem.getByteCount(uri);
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw new StorageError('tooLarge', `${byteCount} bytes exceed ${MAX_BACKUP_BYTE_COUNT}`);
    }
    return await fileSystem.readText(uri);
  } finally {
    await fileSystem.deleteFile(uri);
  }
}

/**
 * Lets the user pick a backup, and changes nothing. Resolves to `{ backup, merge }`, where `merge`
 * is what restoring would do, or to null if the user cancels. Rejects if it cannot be restored.
 */
export function pickBackup({ filePicker, fileSystem }) {
  return async (dispatch, getState) => {
    const uri = await filePicker.pickFile({ mimeTypes: BACKUP_MIME_TYPES });
    if (uri === null) return null;
    const backup = parseBackup(await readPickedFile(uri, fileSystem));
    const merge = mergeBackup(selectRecords(getState()), backup.records);
    assertRecordsFit(merge.records);
    return { backup, merge };
  };
}

export function restoreBackup(backup) {
  return commitChange((records) => mergeBackup(records, backup.records).records);
}
