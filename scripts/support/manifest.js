import { readFileSync } from 'node:fs';
import path from 'node:path';
import { InputError } from './errors';

/** Returns the entries of `dataDirectory`/`setName`/manifest.json, each with its `filePath`. */
export function readManifestFiles(dataDirectory, setName) {
  const manifestPath = path.join(dataDirectory, setName, 'manifest.json');
  try {
    const manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
    const files = Array.isArray(manifest) ? manifest : manifest.files;
    return files.map((entry) => ({
      ...entry,
      filePath: path.join(dataDirectory, setName, entry.file),
    }));
  } catch (error) {
    throw new InputError(`Cannot read ${manifestPath}: ${error.message}`, { cause: error });
  }
}
