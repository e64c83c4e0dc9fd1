import { describeRecording } from '../../wording/diagnosis';
import { renderDocument, renderMethods, renderSection, renderUserText } from './document';
import { renderSoundMaps, renderVerifications, renderWallTests } from './followUpSections';
import { markup } from './markup';
import {
  renderCountermeasures,
  renderEvidence,
  renderReadings,
  renderSummary,
} from './resultSections';

// A longer name is set in smaller type, and longer notes move to the second page.
const MAX_LARGE_NAME_LENGTH = 32;
const MAX_SHORT_NOTES_LENGTH = 100;

// With more maps than this, or with long notes, the second page is dense.
const MAX_LARGE_MAP_COUNT = 1;

// Notes with more lines than this run on, with a separator for each line break.
const MAX_NOTES_LINE_COUNT = 6;

function renderTitle(diagnosis, shortNotes) {
  const { name, roomLabel } = diagnosis.property;
  const subtitle = [roomLabel, describeRecording(diagnosis)].filter(Boolean).join(' · ');
  return markup`<section>
    <h1 class="${name.length > MAX_LARGE_NAME_LENGTH && 'long'}">${renderUserText(name, 2)}</h1>
    <p class="muted">${renderUserText(subtitle, 2)}</p>
    ${shortNotes && markup`<p>${renderUserText(shortNotes, 3)}</p>`}
  </section>`;
}

function renderNotes(notes) {
  const lines = notes.split(/\s*[\r\n]\s*/);
  const text = lines.join(lines.length > MAX_NOTES_LINE_COUNT ? ' / ' : '\n');
  return renderSection('Notes', markup`<p class="small lines">${renderUserText(text, 14)}</p>`);
}

/** Returns the HTML of one page about `diagnosis`, and of a second if it has more to show. */
export function buildDiagnosisReport(diagnosis, { createdAtMs, fonts }) {
  const notes = diagnosis.property.notes.trim();
  const hasLongNotes = notes.length > MAX_SHORT_NOTES_LENGTH || /[\r\n]/.test(notes);
  const firstPage = {
    sections: [
      renderTitle(diagnosis, !hasLongNotes && notes),
      renderSummary(diagnosis),
      renderEvidence(diagnosis),
      renderReadings(diagnosis),
      renderCountermeasures(diagnosis),
    ],
    smallPrint: renderMethods(['levels', 'score', 'wall']),
  };
  const followUps = [
    { section: renderSoundMaps(diagnosis), methodId: 'soundMap' },
    { section: renderWallTests(diagnosis), methodId: 'levelDifference' },
    { section: renderVerifications(diagnosis), methodId: 'verification' },
  ].filter(({ section }) => section);
  const secondPage = {
    isDense: hasLongNotes || diagnosis.soundMaps.length > MAX_LARGE_MAP_COUNT,
    sections: [...followUps.map(({ section }) => section), hasLongNotes && renderNotes(notes)],
    smallPrint: renderMethods(followUps.map(({ methodId }) => methodId)),
  };
  const pages = followUps.length > 0 || hasLongNotes ? [firstPage, secondPage] : [firstPage];
  return renderDocument({
    title: 'Soundproofing report',
    subject: diagnosis.property.name,
    pages,
    createdAtMs,
    fonts,
  });
}
