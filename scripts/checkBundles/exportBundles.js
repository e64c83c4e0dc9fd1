import { statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, readJson, runExpo } from './project';

const PLATFORMS = ['ios', 'android'];

// The Linux build of the Hermes compiler is x86-64 only.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the production entry and returns `{ platform, sizeBytes, modulePaths }` per platform. */
export function exportBundles(outputDirectory) {
  runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    PROJECT_ROOT,
  );

  const { fileMetadata } = readJson(outputDirectory, 'metadata.json');
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    return {
      platform,
      sizeBytes: statSync(bundlePath).size,
      modulePaths: readJson(`${bundlePath}.map`).sources,
    };
  });
}
