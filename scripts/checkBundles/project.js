import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function readJson(...pathSegments) {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

/** Runs the Expo CLI without network access. Throws with its output if it fails. */
export function runExpo(expoArguments, workingDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}
