import { getWholeRoomRangeDb } from '../acoustics/attenuation';
import { getCountermeasure, hasWallTypeMismatch } from '../acoustics/countermeasures';
import { hasPrediction } from '../acoustics/simulation';
import { formatSignedDb } from './format';
import { POSITION_NOUNS, SURFACE_LABELS } from './locations';

const TARGET_LABELS = { ...SURFACE_LABELS, floor: 'Floor', ear: 'Ears' };

export const EVIDENCE_EXPLANATIONS = {
  measured: 'The figures were measured on this product.',
  derived: 'The figures are worked out from published measurements of similar things.',
  modelled: 'The figures are calculated. No measurement by pitch was found.',
};

// [least drop in dB, how it sounds]. 3 dB is just noticeable and 10 dB sounds half as loud.
const PERCEIVED_CHANGES = [
  [18, 'About a quarter as loud'],
  [13, 'Less than half as loud'],
  [9, 'About half as loud'],
  [5, 'Clearly quieter'],
  [3, 'A little quieter'],
  [1, 'Too small a change to notice'],
  [-1, 'No change that you could hear'],
  [-3, 'Slightly louder, if anything'],
  [-Infinity, 'Louder than before'],
];

function formatThousands(amount) {
  return amount.toLocaleString('en-GB');
}

export function formatYen(amountYen) {
  return `¥${formatThousands(amountYen)}`;
}

export function formatCostRange({ costMinYen, costMaxYen }) {
  return `${formatYen(costMinYen)}–${formatThousands(costMaxYen)}`;
}

/** Formats a drop as the change of level, so a drop of 6 dB is "−6 dB". */
export function formatDrop(deltaDb) {
  return formatSignedDb(-deltaDb);
}

function formatPrediction(item) {
  return hasPrediction(item) ? formatDrop(item.predictedDeltaDb) : 'No figure';
}

function getTargetLabel({ target }, { position }) {
  return target === 'gap' ? `${TARGET_LABELS[position]} gaps` : TARGET_LABELS[target];
}

function formatSource({ sourceLabel, evidence }) {
  return `Source: ${sourceLabel} (${evidence})`;
}

export function describePerceivedChange(deltaDb) {
  return PERCEIVED_CHANGES.find(([minDeltaDb]) => deltaDb >= minDeltaDb)[1];
}

/** Returns the `caption`, `title` and `detail` of a SimulationItem's own screen. */
export function describePredictedChange(item) {
  if (!hasPrediction(item)) {
    return { caption: 'No prediction', title: 'Not enough to go on', detail: item.reason };
  }
  const isWorn = getCountermeasure(item.countermeasureId).target === 'ear';
  const location = isWorn ? 'your ear' : `the ${POSITION_NOUNS[item.position]}`;
  const caption = `Predicted ${formatPrediction(item)} at ${location}`;
  const isRoomGainSmaller = item.effective && item.position !== 'centre';
  return {
    caption: item.effective ? caption : `Ineffective · ${caption}`,
    title: describePerceivedChange(item.predictedDeltaDb),
    detail: isRoomGainSmaller ? `${item.reason} The room as a whole gains less.` : item.reason,
  };
}

/** Returns the `title` and `message` of what a SimulationItem does to the room as a whole. */
export function describeWholeRoomChange(item) {
  const { target } = getCountermeasure(item.countermeasureId);
  if (target === 'ear') return { title: 'Whole room: no change' };
  if (!hasPrediction(item)) return { title: 'Whole room: no figure' };
  if (target === 'floor') {
    return {
      title: `Whole room: 0 to ${formatDrop(item.predictedDeltaDb)}`,
      message: 'It does nothing unless a shaking machine makes the noise.',
    };
  }
  const { minDb, maxDb } = getWholeRoomRangeDb(item.predictedDeltaDb);
  if (maxDb === 0) return { title: 'Whole room: no change' };
  return {
    title: `Whole room: ${formatDrop(minDb).replace(' dB', '')} to ${formatDrop(maxDb)}`,
    message: `It depends on how much of the noise comes through the ${POSITION_NOUNS[item.position]}.`,
  };
}

/** Returns a caution if the figures of `countermeasure` are for another type of wall, or null. */
export function describeWallTypeMismatch(countermeasure, wallClass) {
  if (!hasWallTypeMismatch(countermeasure, wallClass)) return null;
  return countermeasure.wallType === 'stud'
    ? 'For hollow walls. Yours sounded like concrete, so expect less.'
    : 'For concrete or block walls only. The knock did not show that yours is one.';
}

function getBadgeLabel(item) {
  if (item.effective) return null;
  if (hasPrediction(item)) return 'Ineffective';
  return item.basis === 'microphoneFloor' ? 'Too quiet' : 'Not measured';
}

/** Returns the texts of a SimulationItem in a list. `badge` and `note` may be null. */
export function describeListItem(item, wallClass) {
  const countermeasure = getCountermeasure(item.countermeasureId);
  // The plan above the list already names the path, so that reason is not repeated.
  const isReasonShown =
    !item.effective || item.basis !== 'ownPath' || countermeasure.target === 'ear';
  const notes = [
    isReasonShown && item.reason,
    item.effective && describeWallTypeMismatch(countermeasure, wallClass),
  ];
  return {
    prediction: formatPrediction(item),
    summary: `${getTargetLabel(countermeasure, item)} · ${formatCostRange(countermeasure)}`,
    badge: getBadgeLabel(item),
    note: notes.filter(Boolean).join(' ') || null,
    source: formatSource(countermeasure),
  };
}
