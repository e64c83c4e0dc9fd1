// Rebuilds assets/source-classifier.json from the clips in DIR/source-clips.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { InputError, reportInputError } from '../support/errors';
import { buildExamples } from './examples';
import { trainModel } from './network';

const USAGE = 'Usage: npm run train -- --data-directory DIR';
const MODEL_PATH = path.join(__dirname, '../../assets/source-classifier.json');
const SEED = 1;

async function runCommand() {
  const { values } = parseArgs({
    options: { 'data-directory': { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const dataDirectory = values['data-directory'];
  if (dataDirectory === undefined) throw new InputError(`--data-directory is required.\n${USAGE}`);

  console.log('Augmenting the clips and extracting features. This takes several minutes.');
  const examples = await buildExamples({ dataDirectory, seed: SEED });
  console.log(`Training on ${examples.length} clips.`);
  const modelText = `${JSON.stringify(await trainModel(examples, { seed: SEED }))}\n`;
  writeFileSync(MODEL_PATH, modelText);
  console.log(`Wrote ${MODEL_PATH} (${Math.round(modelText.length / 1000)} KB).`);
}

runCommand().catch(reportInputError);
