import { readFileSync } from 'node:fs';
import path from 'node:path';
import { InputError } from './errors';

/** Returns the `files` of `dataDirectory`/`setName`/manifest.json, each with its `filePath`. */
export function readManifestFiles(dataDirectory, setName) {
  const manifestPath = path.join(dataDirectory, setName, 'manifest.json');
  try {
    const { files } = JSON.parse(readFileSync(manifestPath, 'utf8'));
    return files.map((entry) => ({
      ...entry,
      filePath: path.join(dataDirectory, setName, entry.file),
    }));
  } catch (error) {
    throw new InputError(`Cannot read ${manifestPath}: ${error.message}`, { cause: error });
  }
}
