import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Loads every .js file in `directory`, tests aside, and returns each one's `exportName` export. */
export function loadExports(directory, exportName) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .sort()
    .map((fileName) => {
      const filePath = path.join(directory, fileName);
      const value = require(filePath)[exportName];
      if (!value) throw new Error(`${filePath} has no export named "${exportName}".`);
      return value;
    });
}
