import { readFileSync } from 'node:fs';

import { test, expect } from '@playwright/test';

import { createDemoRecords } from '../../dev/demoRecords';
import { CONCRETE_ROOM } from '../../dev/scenarios/rooms';
import { buildComparisonReport } from '../../src/utils/export/report/comparisonReport';
import { buildDiagnosisReport } from '../../src/utils/export/report/diagnosisReport';
import { buildDiagnosisViews } from '../../src/utils/store/diagnosisViews';
import { EMPTY_RECORDS } from '../../src/utils/store/records';
import {
  addFullDiagnosis,
  createLongestTexts,
  createRecords,
  ECHOING_ROOM,
  TIMESTAMP,
} from '../support/exportFixtures';

const JAPANESE = createLongestTexts(
  'グランドメゾン世田谷桜新町ガーデンレジデンス南東角部屋、幹線道路に面しています。',
);
const MARKUP_TEXT = '<img src=x> "=1+1" &amp; 高円寺🏠';

const MANROPE_FONTS = Object.entries({ 500: '500Medium', 800: '800ExtraBold' }).map(
  ([weight, name]) => ({
    weight,
    base64: readFileSync(
      `node_modules/@expo-google-fonts/manrope/${name}/Manrope_${name}.ttf`,
      'base64',
    ),
  }),
);

const createFullRecords = (texts) => addFullDiagnosis(EMPTY_RECORDS, { id: 'a', ...texts });

// Equal names make the comparison add each room label, and equal scores name all four in the verdict.
function createFullComparison(texts) {
  return ['a', 'b', 'c', 'd'].reduce(
    (records, id) =>
      addFullDiagnosis(records, {
        id,
        ...texts,
        roomLabel: id + [...texts.roomLabel].slice(1).join(''),
      }),
    EMPTY_RECORDS,
  );
}

const keepFirstMap = (records) => ({ ...records, soundMaps: records.soundMaps.slice(0, 1) });

const demoDiagnoses = buildDiagnosisViews(createDemoRecords());

// Each is [name, diagnoses, expected page count].
const CASES = [
  ['plain', buildDiagnosisViews(createRecords({ room: CONCRETE_ROOM })), 1],
  ['unfinished', buildDiagnosisViews(createRecords({ room: { positions: {} } })), 1],
  [
    'first-page-full',
    buildDiagnosisViews(
      createRecords({ ...JAPANESE, notes: JAPANESE.notes.slice(0, 100), room: ECHOING_ROOM }),
    ),
    1,
  ],
  ['demo', demoDiagnoses.slice(0, 1), 2],
  ['japanese', buildDiagnosisViews(createFullRecords(JAPANESE)), 2],
  ['emoji', buildDiagnosisViews(createFullRecords(createLongestTexts('🏠'))), 2],
  ['unbroken-word', buildDiagnosisViews(createFullRecords(createLongestTexts('W'))), 2],
  ['many-lines', buildDiagnosisViews(createFullRecords(createLongestTexts('寺\n'))), 2],
  [
    'six-lines',
    buildDiagnosisViews(
      createFullRecords({ ...JAPANESE, notes: `${'寺\n'.repeat(5)}${JAPANESE.notes.slice(10)}` }),
    ),
    2,
  ],
  [
    'sparse-second-page',
    buildDiagnosisViews(keepFirstMap(createFullRecords({ name: 'Maison' }))),
    2,
  ],
  [
    'comparison-short-names',
    buildDiagnosisViews(
      createFullComparison({ name: JAPANESE.name.slice(0, 40), roomLabel: '洋室' }),
    ),
    2,
  ],
  ['comparison-of-two', demoDiagnoses.slice(0, 2), 2],
  ['comparison-demo', demoDiagnoses, 2],
  ['comparison-japanese', buildDiagnosisViews(createFullComparison(JAPANESE)), 2],
  ['comparison-emoji', buildDiagnosisViews(createFullComparison(createLongestTexts('🏠'))), 2],
];

function buildReport(diagnoses, fonts) {
  const options = { createdAtMs: Date.parse(TIMESTAMP), calibrationOffsetDb: 0, fonts };
  return diagnoses.length > 1
    ? buildComparisonReport(diagnoses, options)
    : buildDiagnosisReport(diagnoses[0], options);
}

// A clamped line overflows by a whole line; the glyphs of a fallback font by a few pixels.
function findOverflows() {
  return [...document.querySelectorAll('.page, .clamped')]
    .map((element) => ({
      className: element.className,
      overflowPx: Math.max(
        element.scrollHeight - element.clientHeight,
        element.scrollWidth - element.clientWidth,
      ),
    }))
    .filter(({ className, overflowPx }) => overflowPx > (className === 'page' ? 0 : 6));
}

for (const [name, diagnoses, expectedPageCount] of CASES) {
  test(`the ${name} report prints uncut, with a page count of ${expectedPageCount}`, async ({
    page,
  }, testInfo) => {
    await page.setContent(buildReport(diagnoses, []));
    expect.soft(await page.evaluate(findOverflows), 'in the system font').toEqual([]);

    await page.setContent(buildReport(diagnoses, MANROPE_FONTS));
    await page.evaluate(() => document.fonts.ready);
    expect.soft(await page.evaluate(findOverflows), 'in Manrope').toEqual([]);

    const path =
      testInfo.project.name === 'screenshots' ? `screenshots/reports/${name}.pdf` : undefined;
    const pdf = await page.pdf({ format: 'A4', path });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(expectedPageCount);
  });
}

test('markup in a name or a note stays text, and nothing is loaded', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  const records = createRecords({ name: MARKUP_TEXT, notes: `${MARKUP_TEXT}\n</style><script>` });
  await page.setContent(buildReport(buildDiagnosisViews(records), []));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKUP_TEXT);
  expect(await page.locator('.lines').innerText()).toBe(`${MARKUP_TEXT}\n</style><script>`);
  await expect(page.locator('img, script')).toHaveCount(0);
  expect(requestUrls).toEqual([]);
});
