import { getCautions } from '../../wording/cautions';
import { buildComparison, COLUMN_STYLES } from '../../wording/comparison';
import { getHeadline } from '../../wording/diagnosis';
import { getEvidence } from '../../wording/evidence';
import { formatDateTime, formatSignedDb } from '../../wording/format';
import { renderDocument, renderMethods, renderSection, renderUserText } from './document';
import { drawBandChart, drawGauge, drawLineSample } from './drawings';
import { markup } from './markup';
import { listUsefulCountermeasures } from './resultSections';

const COLUMN_GAUGE_SIZE = 88;
const BAND_CHART_SIZE = { width: 316, height: 124 };

// A longer name makes both pages dense.
const MAX_SHORT_NAME_LENGTH = 45;

// A longer verdict, which only long names produce, is set in smaller type.
const MAX_LARGE_VERDICT_LENGTH = 110;

function renderVerdict(verdict) {
  const className = verdict.length > MAX_LARGE_VERDICT_LENGTH ? '' : 'headline';
  return markup`<section class="card verdict"><b class="${className}">${renderUserText(verdict, 10)}</b></section>`;
}

function renderCell({ text, isMeasured, isBest }) {
  const className = `cell ${isBest ? 'best' : ''} ${isMeasured ? '' : 'muted'}`;
  return markup`<td><p class="${className}">${isBest && '✓ '}${text}</p></td>`;
}

function renderTable({ columns, rows }, diagnoses, calibrationOffsetDb) {
  const headings = columns.map(
    (column, index) => markup`<td>
      ${drawGauge(column, COLUMN_GAUGE_SIZE)}
      <b>${renderUserText(column.name, 12)}</b>
      <p class="print">${formatDateTime(diagnoses[index].createdAt)}</p>
    </td>`,
  );
  const bodyRows = rows.map(
    ({ label, cells }) => markup`<tr><td class="muted">${label}</td>${cells.map(renderCell)}</tr>`,
  );
  return markup`<section>
    <table class="comparison">
      <thead><tr><td></td>${headings}</tr></thead>
      <tbody>${bodyRows}</tbody>
    </table>
    <p class="print caption">
      A tick marks the best in each row. Levels depend on the hour of each visit, and all are
      ${calibrationOffsetDb === 0 ? 'uncalibrated' : `calibrated by ${formatSignedDb(calibrationOffsetDb)}`}.
    </p>
  </section>`;
}

function renderRoom(diagnosis, name, lineStyle) {
  const notices = [getEvidence(diagnosis), ...getCautions(diagnosis)];
  const [best] = listUsefulCountermeasures(diagnosis);
  return markup`<div class="row room">
    ${drawLineSample(lineStyle)}
    <div class="fill">
      <b>${renderUserText(name, 3)}</b>
      <p>${getHeadline(diagnosis)}.</p>
      <p class="small muted">${notices.map(({ title, message }) => `${title} ${message} `)}</p>
      ${best && markup`<p class="small"><b class="accent">${best.name}, predicted ${best.prediction}.</b> ${best.summary}. <span class="muted">${best.source}</span></p>`}
    </div>
  </div>`;
}

function renderSpectra(spectra) {
  const charts = spectra.map(
    ({ label, series }) =>
      markup`<div class="card"><p><b>${label}</b> <span class="print">dB by pitch (Hz)</span></p>${drawBandChart(series, BAND_CHART_SIZE)}</div>`,
  );
  return renderSection('What each room sounded like', markup`<div class="grid">${charts}</div>`);
}

/** Returns the HTML of two pages that compare two to four `diagnoses`. */
export function buildComparisonReport(diagnoses, { calibrationOffsetDb, createdAtMs, fonts }) {
  const comparison = buildComparison(diagnoses, { calibrationOffsetDb });
  const { columns, verdict, spectra } = comparison;
  const rooms = columns.map(({ name }, index) =>
    renderRoom(diagnoses[index], name, COLUMN_STYLES[index]),
  );
  const isDense = columns.some(({ name }) => name.length > MAX_SHORT_NAME_LENGTH);
  const pages = [
    {
      isDense,
      sections: [
        markup`<h1>${diagnoses.length} rooms compared</h1>`,
        renderVerdict(verdict),
        renderTable(comparison, diagnoses, calibrationOffsetDb),
      ],
      smallPrint: renderMethods(['levels', 'score', 'wall']),
    },
    {
      isDense,
      sections: [
        renderSection('Room by room', rooms),
        spectra.length > 0 && renderSpectra(spectra),
      ],
    },
  ];
  return renderDocument({ title: 'Soundproofing comparison', pages, createdAtMs, fonts });
}
