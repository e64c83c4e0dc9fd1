// Exports the production bundles, generates the native projects and checks what a release contains.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject, checkBundle, checkIosProject } from './checks';
import { exportBundles } from './exportBundles';
import { prebuildProjects } from './prebuildProjects';

async function runChecks() {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hushgrade-bundles-'));
  try {
    const bundles = exportBundles(path.join(temporaryDirectory, 'export'));
    const { android, ios } = await prebuildProjects(path.join(temporaryDirectory, 'prebuild'));
    return [
      ...bundles.flatMap(checkBundle),
      ...checkAndroidProject(android),
      ...checkIosProject(ios),
    ];
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function reportResults(results) {
  for (const { description, isPassed } of results) {
    console.log(`${isPassed ? 'PASS' : 'FAIL'} ${description}`);
  }
  if (!results.every(({ isPassed }) => isPassed)) process.exitCode = 1;
}

runChecks().then(reportResults);
