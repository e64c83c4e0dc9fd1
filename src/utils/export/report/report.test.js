import * as fc from 'fast-check';

import { CONCRETE_ROOM, STREET_SIDE_ROOM, THIN_WALL_ROOM } from '../../../../dev/scenarios/rooms';
import {
  addFullDiagnosis,
  addWallTest,
  createRecords,
  TIMESTAMP,
} from '../../../../tests/support/exportFixtures';
import { createRecordsArbitrary } from '../../../../tests/support/recordsArbitrary';
import { createBandChartData, layOutLineChart } from '../../charts/lineChart';
import { getPositionSeries } from '../../charts/positionSeries';
import { buildDiagnosisViews } from '../../store/diagnosisViews';
import { EMPTY_RECORDS } from '../../store/records';
import { buildComparison } from '../../wording/comparison';
import { DISCLAIMER, getHeadline } from '../../wording/diagnosis';
import { METHODS } from '../../wording/methods';
import { buildComparisonReport } from './comparisonReport';
import { buildDiagnosisReport } from './diagnosisReport';
import { drawBandChart } from './drawings';

const OPTIONS = { createdAtMs: Date.parse(TIMESTAMP), calibrationOffsetDb: 0, fonts: [] };
const FULL_RECORDS = addFullDiagnosis(EMPTY_RECORDS, { id: 'a', name: 'Maison' });

const buildReport = (records) => buildDiagnosisReport(buildDiagnosisViews(records)[0], OPTIONS);
const countPages = (html) => html.match(/<article/g).length;

describe('the report of a diagnosis', () => {
  test.each([
    ['grade', 'Grade C'],
    ['summary', getHeadline(buildDiagnosisViews(FULL_RECORDS)[0])],
    ['caution', 'The wall may be better than it sounded.'],
    ['calibration', 'Calibrated −2.5 dB'],
    ['calibrated reading', '43.5 dB'],
    ['best countermeasure', 'Free-standing second wall'],
    ['source', 'Source: ASHRAE'],
    ['hotspot plan', 'Plan of the door'],
    ['wall test', 'Wall · D-45'],
    ['verification', 'Plasterboard on battens'],
    ['count of omitted verifications', 'Not shown: 1 earlier verification'],
    ['method', METHODS.score.text],
    ['disclaimer', DISCLAIMER],
  ])('has the %s', (_, expectedText) => {
    expect(buildReport(FULL_RECORDS)).toContain(expectedText);
  });

  test('takes one page without maps, wall tests, verifications or long notes', () => {
    expect(countPages(buildReport(createRecords({ notes: 'Third floor' })))).toBe(1);
  });

  test('shows the lowest of several wall tests, as Compare does', () => {
    const withLow = addWallTest(createRecords(), { id: 'low', lowestDb: 25 });
    const html = buildReport(addWallTest(withLow, { id: 'high', lowestDb: 50 }));
    expect(html.match(/Wall · D-\d+/g)).toEqual(['Wall · D-30']);
  });

  test('recommends no purchase where no surface stood out', () => {
    const html = buildReport(createRecords({ room: CONCRETE_ROOM }));
    expect(html).toContain('Find the leak before you buy');
    expect(html).not.toContain('¥');
  });

  test('draws the lines of the screen’s band chart', () => {
    const series = getPositionSeries(buildDiagnosisViews(FULL_RECORDS)[0]);
    const size = { width: 300, height: 150 };
    const { lines } = layOutLineChart({ ...size, ...createBandChartData(series) });
    expect(drawBandChart(series, size).text).toContain(`d="${lines[2].path}"`);
  });

  test.each([
    ['<img src=x>', '&lt;img src=x&gt;'],
    ['"a" & \'b\'', '&quot;a&quot; &amp; &#39;b&#39;'],
    ['=1+1 高円寺 🏠', '=1+1 高円寺 🏠'],
  ])('keeps %j as text in the name, the room and the notes', (text, expectedHtml) => {
    const html = buildReport(createRecords({ name: text, roomLabel: text, notes: text }));
    expect(html.split(expectedHtml)).toHaveLength(4);
  });
});

test('the report of a comparison has the screen’s verdict and ticks', () => {
  const first = createRecords({ name: 'Street', room: STREET_SIDE_ROOM });
  const diagnoses = buildDiagnosisViews(
    createRecords({ id: 'b', name: 'Thin', room: THIN_WALL_ROOM }, first),
  );
  const { verdict, rows } = buildComparison(diagnoses, OPTIONS);
  const html = buildComparisonReport(diagnoses, OPTIONS);
  expect(html).toContain(verdict);
  expect(html.match(/✓/g)).toHaveLength(
    rows.flatMap(({ cells }) => cells).filter((cell) => cell.isBest).length,
  );
});

test('no report has a missing value, an outside reference or a third page', () => {
  fc.assert(
    fc.property(createRecordsArbitrary(), (records) => {
      const diagnoses = buildDiagnosisViews(records);
      const reports = diagnoses.map((diagnosis) => buildDiagnosisReport(diagnosis, OPTIONS));
      if (diagnoses.length > 1) reports.push(buildComparisonReport(diagnoses, OPTIONS));
      for (const html of reports) {
        expect(html).not.toMatch(/NaN|undefined|null|Infinity|\[object|<img|<script|<link|url\(/);
        expect(countPages(html)).toBeLessThanOrEqual(2);
      }
    }),
    { numRuns: 50 },
  );
});
