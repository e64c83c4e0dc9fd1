// Runs the app's analyzers on WAV files and prints one JSON line per path.
//
// Every file in modes/ exports `mode`: `{ name, analyzePath(inputPath, { fullScaleDb }) }`.
// `analyzePath` returns the object to print, and throws an InputError for an unreadable path.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { FULL_SCALE_DB } from '../../src/utils/dsp/constants';
import { InputError, reportInputError } from '../support/errors';
import { loadExports } from '../support/modules';

const modes = loadExports(path.join(__dirname, 'modes'), 'mode');

const USAGE = `Usage: npm run --silent analyze -- MODE [--full-scale-db N] PATH...
MODE is one of: ${modes.map(({ name }) => name).join(', ')}`;
// 194 dB is the loudest undistorted sound in air.
const MAX_FULL_SCALE_DB = 200;

function parseFullScaleDb(text) {
  const fullScaleDb = Number(text);
  if (!(fullScaleDb > 0 && fullScaleDb <= MAX_FULL_SCALE_DB)) {
    throw new InputError(
      `--full-scale-db must be a number above 0 and at most ${MAX_FULL_SCALE_DB}; got "${text}".`,
    );
  }
  return fullScaleDb;
}

function runCommand() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'full-scale-db': { type: 'string', default: String(FULL_SCALE_DB) },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const [modeName, ...inputPaths] = positionals;
  if (inputPaths.length === 0) throw new InputError(`MODE and PATH are required.\n${USAGE}`);
  const mode = modes.find(({ name }) => name === modeName);
  if (!mode) throw new InputError(`Unknown MODE "${modeName}".\n${USAGE}`);
  const fullScaleDb = parseFullScaleDb(values['full-scale-db']);

  for (const inputPath of inputPaths) {
    try {
      const result = mode.analyzePath(inputPath, { fullScaleDb });
      console.log(JSON.stringify({ path: inputPath, ...result }));
    } catch (error) {
      reportInputError(error);
    }
  }
}

try {
  runCommand();
} catch (error) {
  reportInputError(error);
}
