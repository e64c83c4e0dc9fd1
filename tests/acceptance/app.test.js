import { readdirSync } from 'node:fs';

const SUITE_SUFFIX = '.suite.js';

const suiteNames = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith(SUITE_SUFFIX))
  .map((fileName) => fileName.replace(SUITE_SUFFIX, ''));

// One test file runs every suite, so that each preset loads the app once. To run one suite:
// npx jest tests/acceptance -t '^meter'
describe.each(suiteNames)('%s', (suiteName) => {
  require(`./${suiteName}${SUITE_SUFFIX}`);
});
