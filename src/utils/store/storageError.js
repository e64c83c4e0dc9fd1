/**
 * A failure to load, save or restore. `code` is "readFailed", "corrupt" or "newerVersion" for a
 * load, and "writeFailed" or "storageFull" for a save. A restore adds "tooLarge", "truncated" and
 * "foreign".
 */
export class StorageError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}
