// Measures the analyzers against their accuracy targets, and exits 1 if one is missed.
//
// Every file in sections/ exports `section`:
// `{ name, title, requiresData, measureMetrics({ dataDirectory, seed }) }`.
// `measureMetrics` returns, or resolves to, `[{ key, label, value, unit, minimum, maximum }]`.
// The last three are optional, and the unit "%" prints a rate from 0 to 1 as a percentage.
// A section that needs data for only some metrics sets `hasDataMetrics` instead of `requiresData`,
// and leaves those metrics out when `dataDirectory` is undefined.
import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { InputError, reportInputError } from '../support/errors';
import { formatMetricTable, isTargetMet, reportMissedTargets } from '../support/metrics';
import { loadExports } from '../support/modules';

const sections = loadExports(path.join(__dirname, 'sections'), 'section');
const sectionNames = sections.map(({ name }) => name);

const USAGE = `Usage: npm run accuracy -- [--data-directory DIR] [--section NAME] [--seed N] [--json]
NAME is one of: ${sectionNames.join(', ')}`;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      'data-directory': { type: 'string' },
      section: { type: 'string', multiple: true },
      seed: { type: 'string', default: '1' },
      json: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  const { 'data-directory': dataDirectory, section: requestedNames, seed, json, help } = values;
  if (!/^\d{1,10}$/.test(seed)) {
    throw new InputError(`--seed must be an integer of at most 10 digits; got "${seed}".`);
  }
  const hasData = dataDirectory !== undefined;
  if (hasData && !statSync(dataDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InputError(`--data-directory "${dataDirectory}" is not a directory.`);
  }
  for (const requestedName of requestedNames ?? []) {
    const section = sections.find(({ name }) => name === requestedName);
    if (!section) throw new InputError(`Unknown section "${requestedName}".\n${USAGE}`);
    if (section.requiresData && !hasData) {
      throw new InputError(`Section "${requestedName}" requires --data-directory.`);
    }
  }
  const selectedNames = requestedNames ?? sectionNames;
  return { dataDirectory, hasData, selectedNames, seed: Number(seed), json, help };
}

async function runCommand() {
  const { dataDirectory, hasData, selectedNames, seed, json, help } = parseOptions();
  if (help) return console.log(USAGE);
  // With --json, standard output holds only the JSON.
  const printNotice = json ? console.error : console.log;
  const valuesBySection = {};
  const missedTargets = [];

  for (const section of sections.filter(({ name }) => selectedNames.includes(name))) {
    const { name, title, requiresData, hasDataMetrics } = section;
    if (requiresData && !hasData) {
      printNotice(`Skipped ${name}: it requires --data-directory.\n`);
      continue;
    }
    const metrics = await section.measureMetrics({ dataDirectory, seed });
    valuesBySection[name] = Object.fromEntries(metrics.map(({ key, value }) => [key, value]));
    const missedMetrics = metrics.filter((metric) => !isTargetMet(metric));
    missedTargets.push(...missedMetrics.map(({ key }) => `${name}.${key}`));
    if (!json) console.log(`${name}: ${title}\n${formatMetricTable(metrics)}\n`);
    if (hasDataMetrics && !hasData) {
      printNotice(`Skipped the recordings of ${name}: they require --data-directory.\n`);
    }
  }

  if (json) console.log(JSON.stringify(valuesBySection));
  reportMissedTargets(missedTargets);
}

runCommand().catch(reportInputError);
