/**
 * A failure to load or save. `code` is "readFailed", "corrupt" or "newerVersion" for a load,
 * and "writeFailed" or "storageFull" for a save.
 */
export class StorageError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}
