import { getScoreRange } from '../acoustics/diagnosis';
import { isKnockNearRoomEcho } from '../acoustics/wallClass';
import { getExcessDb, SURFACE_POSITIONS } from '../acoustics/weakPoint';
import { formatDateTime, formatDb, formatList, formatSignedDb } from './format';
import { getLevelDifferenceHeadline } from './levelDifference';
import { SURFACE_LABELS } from './locations';

export const DISCLAIMER =
  'Readings are relative guides from this phone. Formal measurement or legal proof needs professional equipment or a specialist.';

export const WEAK_POINT_LABELS = { ...SURFACE_LABELS, unknown: 'None clear' };
export const WALL_CLASS_LABELS = {
  heavy: 'Heavy',
  standard: 'Standard',
  light: 'Light',
  unmeasured: 'Unmeasured',
};
export const REVERB_CLASS_LABELS = {
  dead: 'Dead',
  normal: 'Normal',
  live: 'Live',
  unmeasured: 'Unmeasured',
};

const WALL_CLASS_DETAILS = {
  heavy: 'Like concrete',
  standard: 'Ordinary partition',
  light: 'Lightweight wall',
  unmeasured: 'No clear knock',
};

const REVERB_CLASS_HINTS = { dead: 'muffled', live: 'echoey' };

const WALL_PHRASES = { heavy: 'Solid wall', standard: 'Ordinary wall', light: 'Thin wall' };

/** Returns the one sentence that opens a result. A wall test that disagrees takes precedence. */
export function getHeadline(diagnosis) {
  const { status, wallClass, weakPoint } = diagnosis;
  const levelDifferenceHeadline = getLevelDifferenceHeadline(diagnosis);
  if (levelDifferenceHeadline) return levelDifferenceHeadline;
  if (status === 'draft') return 'Not enough readings for a grade yet';

  const entry = weakPoint === 'wall' ? 'through the wall' : `at the ${weakPoint}`;
  if (wallClass === 'unmeasured') {
    if (weakPoint !== 'unknown') return `Noise gets in ${entry}`;
    return isWeakPointMeasured(diagnosis)
      ? 'No clear weak point, but the wall is untested'
      : 'The wall and the window are still untested';
  }
  const isThin = wallClass === 'light';
  // Sound that came through the wall confirms a knock that the room's echo puts in doubt.
  const isDoubtful = weakPoint !== 'wall' && isKnockNearRoomEcho(diagnosis);
  const wallPhrase = isDoubtful ? 'The wall may be thin' : WALL_PHRASES[wallClass];
  if (weakPoint === 'unknown') {
    if (isThin) return isDoubtful ? wallPhrase : 'Thin wall: expect to hear the neighbours';
    return isWeakPointMeasured(diagnosis)
      ? `${wallPhrase}, and no clear weak point`
      : `${wallPhrase}, but the window is untested`;
  }
  return `${wallPhrase}, ${isThin ? 'and' : 'but'} noise gets in ${weakPoint === 'wall' ? 'through it' : entry}`;
}

/** Tells whether a weak point was found, or ruled out at both the window and the wall. */
export function isWeakPointMeasured({ weakPoint, readings }) {
  return (
    weakPoint !== 'unknown' || Boolean(readings.centre && readings.window && readings.neighbour)
  );
}

function describeWeakPoint(diagnosis) {
  const { weakPoint, readings } = diagnosis;
  if (!isWeakPointMeasured(diagnosis))
    return { valueText: 'Unmeasured', detail: 'Readings missing' };
  const detail =
    weakPoint === 'unknown'
      ? 'All close to the centre'
      : `${formatDb(getExcessDb(readings, SURFACE_POSITIONS[weakPoint]))} over centre`;
  return { valueText: WEAK_POINT_LABELS[weakPoint], detail };
}

export function formatRt60({ rt60Sec, isRt60Approximate }) {
  return isRt60Approximate ? `About ${rt60Sec.toFixed(1)} s` : `${rt60Sec.toFixed(2)} s`;
}

/** Returns the three findings as `{ id, label, valueText, detail }`. */
export function getFindings(diagnosis) {
  const { wallClass, reverbClass, rt60Sec } = diagnosis;
  return [
    { id: 'weakPoint', label: 'Weak point', ...describeWeakPoint(diagnosis) },
    {
      id: 'wall',
      label: 'Wall',
      valueText: WALL_CLASS_LABELS[wallClass],
      detail: WALL_CLASS_DETAILS[wallClass],
    },
    {
      id: 'reverb',
      label: 'Echo',
      valueText: REVERB_CLASS_LABELS[reverbClass],
      detail:
        rt60Sec === null
          ? 'No clear clap'
          : [formatRt60(diagnosis), REVERB_CLASS_HINTS[reverbClass]].filter(Boolean).join(', '),
    },
  ];
}

/** Returns the short tags of a diagnosis in a list. */
export function getSummaryTags(diagnosis) {
  const { status, wallClass, weakPoint } = diagnosis;
  if (status === 'draft') return ['Unfinished'];
  const noWeakPointTag = isWeakPointMeasured(diagnosis)
    ? 'No clear weak point'
    : 'Window unmeasured';
  return [
    wallClass === 'unmeasured' ? 'Wall unmeasured' : `${WALL_CLASS_LABELS[wallClass]} wall`,
    weakPoint === 'unknown' ? noWeakPointTag : `Weak point: ${weakPoint}`,
  ];
}

/** Returns the sentence about the range that unmeasured steps leave open, or null. */
export function describeScoreRange(diagnosis) {
  const range = getScoreRange(diagnosis);
  if (!range) return null;
  const missingSteps = [
    diagnosis.wallClass === 'unmeasured' && 'the knock',
    diagnosis.reverbClass === 'unmeasured' && 'the clap',
  ].filter(Boolean);
  return `With ${formatList(missingSteps)} measured, the score would be from ${range.minScore} to ${range.maxScore}.`;
}

/** Returns when a diagnosis was taken, and with which calibration. */
export function describeRecording({ createdAt, calibrationOffsetDb }) {
  const calibrationText =
    calibrationOffsetDb === 0
      ? 'Uncalibrated'
      : `Calibrated ${formatSignedDb(calibrationOffsetDb)}`;
  return `${formatDateTime(createdAt)} · ${calibrationText}`;
}
