import { createPlan, listPlanCandidates } from '../../acoustics/plan';
import { getExcessDb, POSITIONS } from '../../acoustics/weakPoint';
import { getPositionSeries } from '../../charts/positionSeries';
import { getCautions } from '../../wording/cautions';
import { describeListItem } from '../../wording/countermeasure';
import { getFindings, getHeadline } from '../../wording/diagnosis';
import { getEvidence } from '../../wording/evidence';
import { formatDb, formatSignedDb } from '../../wording/format';
import { POSITION_LABELS } from '../../wording/locations';
import { describePlan } from '../../wording/plan';
import { renderSection } from './document';
import { drawBandChart, drawGauge, drawLineSample } from './drawings';
import { markup } from './markup';

const MAX_COUNTERMEASURE_COUNT = 3;
const BAND_CHART_SIZE = { width: 350, height: 160 };

export function renderSummary(diagnosis) {
  const findings = getFindings(diagnosis).map(
    ({ label, valueText, detail }) => markup`<div class="card fill">
      <p class="small muted">${label}</p>
      <p class="figure">${valueText}</p>
      <p class="small muted">${detail}</p>
    </div>`,
  );
  return markup`<section class="row wide centred">
    ${drawGauge(diagnosis)}
    <div class="fill stack">
      <p class="headline">${getHeadline(diagnosis)}</p>
      <div class="row">${findings}</div>
    </div>
  </section>`;
}

/** Renders what the grade rests on, and each reason to doubt it. */
export function renderEvidence(diagnosis) {
  const renderNotice = ({ title, message }) => markup`<p><b>${title}</b> ${message}</p>`;
  const cautions = getCautions(diagnosis);
  return markup`<section class="stack">
    <div class="card info">${renderNotice(getEvidence(diagnosis))}</div>
    ${cautions.length > 0 && markup`<div class="card caution">${cautions.map(renderNotice)}</div>`}
  </section>`;
}

function renderReadingRow({ readings, calibrationOffsetDb }, position) {
  const reading = readings[position];
  const excessDb = position === 'centre' ? null : getExcessDb(readings, position);
  const level = reading
    ? markup`<b>${formatDb(reading.laeqDb + calibrationOffsetDb, 1)}</b>`
    : markup`<span class="muted">Not measured</span>`;
  return markup`<tr>
    <td>${POSITION_LABELS[position]}</td>
    <td>${level}</td>
    <td>${excessDb !== null && formatSignedDb(excessDb)}</td>
  </tr>`;
}

function renderSpectra(series) {
  const legend = series.map(
    (item) =>
      markup`<span class="row centred tight small muted">${drawLineSample(item)}${item.label}</span>`,
  );
  return markup`<div class="card stack">
    <b>dB by pitch (Hz)</b>
    ${drawBandChart(series, BAND_CHART_SIZE)}
    <div class="legend">${legend}</div>
  </div>`;
}

export function renderReadings(diagnosis) {
  const { knock } = diagnosis;
  const series = getPositionSeries(diagnosis);
  const table = markup`<table>
    <thead><tr><th>Where</th><th>Level, dB(A)</th><th>Over centre</th></tr></thead>
    <tbody>
      ${POSITIONS.map((position) => renderReadingRow(diagnosis, position))}
      ${knock?.valid && markup`<tr><td>Knock faded in</td><td><b>${Math.round(knock.decayMs)} ms</b></td><td></td></tr>`}
    </tbody>
  </table>`;
  return markup`<div class="row wide">
    <div class="fill">${renderSection('Readings', table)}</div>
    ${series.length > 0 && renderSpectra(series)}
  </div>`;
}

/** Returns the texts of each measure that a plan could use, largest predicted drop first. */
export function listUsefulCountermeasures(diagnosis) {
  return listPlanCandidates(diagnosis).map((item) => ({
    name: item.countermeasure.name,
    ...describeListItem(item, diagnosis.wallClass),
  }));
}

function describeMissingCountermeasures(diagnosis) {
  const plan = createPlan(diagnosis, { budgetYen: Infinity, isDrillingAllowed: true });
  if (plan.emptyCause === 'nothingAffordable') {
    return 'None of the measures that Hushgrade knows would cut this noise enough to notice.';
  }
  const { title, detail } = describePlan(plan, Infinity);
  return markup`<b>${title}.</b> ${detail}`;
}

export function renderCountermeasures(diagnosis) {
  const cards = listUsefulCountermeasures(diagnosis)
    .slice(0, MAX_COUNTERMEASURE_COUNT)
    .map(
      ({ name, prediction, summary, source }) => markup`<div class="card fill">
        <p class="figure accent">${prediction}</p>
        <b>${name}</b>
        <p class="small">${summary}</p>
        <p class="print">${source}</p>
      </div>`,
    );
  const content =
    cards.length > 0
      ? markup`<div class="row">${cards}</div>
        <p class="print caption">Predicted at the surface that is treated. The whole room gains less, and costs are rough.</p>`
      : markup`<p class="card">${describeMissingCountermeasures(diagnosis)}</p>`;
  return renderSection('What would help', content);
}
