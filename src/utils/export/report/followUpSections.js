import { getCountermeasure } from '../../acoustics/countermeasures';
import { MAX_HOTSPOT_COUNT } from '../../acoustics/hotspots';
import { estimateInsulationGrade, getSurfaceGrade } from '../../acoustics/insulationGrade';
import { TEST_SURFACES } from '../../acoustics/levelDifference';
import { getVerdict } from '../../acoustics/verification';
import { TONE_BAND_CENTRES_HZ } from '../../dsp/tonePlan';
import { getLevelScale, getLevelStyle } from '../../soundMap/levelScale';
import { getSurfaceMaps } from '../../soundMap/records';
import { compareNewestFirst } from '../../store/diagnosisViews';
import { formatCount, formatDateTime, formatDb } from '../../wording/format';
import {
  describeInsulationGrade,
  formatBandDifference,
  formatInsulationGrade,
  LEVEL_DIFFERENCE_LIMITS,
} from '../../wording/levelDifference';
import { POSITION_LABELS, SURFACE_LABELS } from '../../wording/locations';
import { describeFinding, describeHotspot, formatExcess } from '../../wording/soundMap';
import {
  formatUncertainty,
  formatVerificationFigures,
  VERDICT_LABELS,
} from '../../wording/verification';
import { renderSection } from './document';
import { drawSurfacePlan } from './drawings';
import { markup } from './markup';

// Each render function returns null without records. The limits keep all three on one page.
const MAX_VERIFICATION_COUNT = 4;

const PLAN_SIZE = { width: 180, height: 140 };

function renderMapCard(surfaceMap) {
  const map = { ...surfaceMap, hotspots: surfaceMap.hotspots.slice(0, MAX_HOTSPOT_COUNT) };
  const { title, detail } = describeFinding(surfaceMap);
  const hotspots = map.hotspots.map((hotspot, index) => {
    const { fill, labelColor } = getLevelStyle(hotspot.levelDb, getLevelScale(map));
    return markup`<div class="row tight">
      <span class="rank" style="background: ${fill}; color: ${labelColor}">${index + 1}</span>
      <span class="fill">${describeHotspot(hotspot)}</span>
      <b class="nowrap">${formatExcess(hotspot)}</b>
    </div>`;
  });
  return markup`<div class="card row centred plan">
    ${drawSurfacePlan(map, PLAN_SIZE)}
    <div class="fill stack">
      <b>${SURFACE_LABELS[map.surface]} · ${title}</b>
      ${hotspots.length > 0 ? hotspots : markup`<p class="muted">${detail}</p>`}
    </div>
  </div>`;
}

export function renderSoundMaps(diagnosis) {
  const maps = getSurfaceMaps(diagnosis);
  if (maps.length === 0) return null;
  return renderSection(
    'Where noise gets in',
    markup`<div class="stack maps">${maps.map(renderMapCard)}</div>
    <p class="print caption">Seen from the room. On each surface, violet is the quietest spot and yellow is loud.</p>`,
  );
}

/** Renders the newest test of `surface` that has the grade which stands for it. */
function renderWallTestRow(levelDifferenceTests, surface) {
  const tests = levelDifferenceTests.filter((test) => test.surface === surface);
  if (tests.length === 0) return null;
  const grade = getSurfaceGrade(tests, surface);
  const gradeText = formatInsulationGrade(grade);
  const { createdAt, bandDifferences } = tests
    .sort(compareNewestFirst)
    .find(
      (test) => formatInsulationGrade(estimateInsulationGrade(test.bandDifferences)) === gradeText,
    );
  const cells = TONE_BAND_CENTRES_HZ.map((centreHz) => {
    const band = bandDifferences.find((item) => item.centreHz === centreHz);
    return markup`<td class="small band">${band ? formatBandDifference(band) : '–'}</td>`;
  });
  const selectionText = `${grade.isLowerBound ? 'clearest' : 'lowest measured'} of ${tests.length} tests`;
  return markup`<tr>
    <td>
      <b>${SURFACE_LABELS[surface]} · ${gradeText}</b>
      <span class="print">${formatDateTime(createdAt)}${tests.length > 1 && ` · ${selectionText}`}</span>
      <p class="small">${describeInsulationGrade(grade, surface).summary}.</p>
    </td>
    ${cells}
  </tr>`;
}

export function renderWallTests({ levelDifferenceTests }) {
  if (levelDifferenceTests.length === 0) return null;
  const bandHeadings = TONE_BAND_CENTRES_HZ.map((centreHz) => markup`<th>${centreHz} Hz</th>`);
  const rows = TEST_SURFACES.map((surface) => renderWallTestRow(levelDifferenceTests, surface));
  return renderSection(
    'Wall tests',
    markup`<table>
      <thead><tr><th>Grade, and the sound stopped at each pitch</th>${bandHeadings}</tr></thead>
      <tbody>${rows}</tbody>
    </table>
    <p class="print caption">${LEVEL_DIFFERENCE_LIMITS}</p>`,
  );
}

function renderVerificationRow(verification) {
  const { countermeasureId, position, createdAt, before, beforeDb, afterDb } = verification;
  const { actual, predicted } = formatVerificationFigures(verification);
  const formatLevel = (levelDb) => formatDb(levelDb + before.calibrationOffsetDb, 1);
  return markup`<tr class="small">
    <td>
      <b>${getCountermeasure(countermeasureId).name}</b>
      <p class="print">${POSITION_LABELS[position]} · ${formatDateTime(createdAt)}</p>
    </td>
    <td>${formatLevel(beforeDb)}</td>
    <td>${formatLevel(afterDb)}</td>
    <td>${predicted}</td>
    <td><b>${actual}</b></td>
    <td>${formatUncertainty(verification.uncertaintyDb)}</td>
    <td><b>${VERDICT_LABELS[getVerdict(verification)]}</b></td>
  </tr>`;
}

export function renderVerifications({ verifications }) {
  const completed = verifications.filter(({ after }) => after).sort(compareNewestFirst);
  if (completed.length === 0) return null;
  const headings = ['Measure', 'Before', 'After', 'Predicted', 'Actual', 'Margin', 'Result'];
  const omittedCount = completed.length - MAX_VERIFICATION_COUNT;
  return renderSection(
    'Before and after',
    markup`<table>
      <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
      <tbody>${completed.slice(0, MAX_VERIFICATION_COUNT).map(renderVerificationRow)}</tbody>
    </table>
    <p class="print caption">
      A change smaller than its margin could be chance.
      ${omittedCount > 0 && `Not shown: ${formatCount(omittedCount, 'earlier verification')}.`}
    </p>`,
  );
}
