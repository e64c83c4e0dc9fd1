import { OCTAVE_CENTRES_HZ } from '../acoustics/bands';
import { classifyNoiseLevel, NOISE_LIMITS } from '../acoustics/noiseLimits';
import { formatDuration, formatNumber } from './format';

const UNKNOWN_TEXT = '–';
const MIN_SOURCE_CONFIDENCE = 0.4;

export const PERIOD_LABELS = { day: 'Day', night: 'Night' };

const NOISE_CLASS_BADGES = {
  quiet: { label: 'Quiet', tone: 'success' },
  moderate: { label: 'Moderate', tone: 'warning' },
  loud: { label: 'Loud', tone: 'danger' },
};

const SOURCE_LABELS = {
  traffic: 'Traffic',
  speech: 'Speech',
  machinery: 'Machinery',
  music: 'Music',
  quiet: 'A quiet room',
  other: 'Something else',
};

// Typical levels from hearing-education tables, each used from 5 dB under to 5 dB over.
const REFERENCE_SOUNDS = [
  { maxDb: 25, text: 'Quieter than a whisper' },
  { maxDb: 35, text: 'About as loud as a whisper' },
  { maxDb: 45, text: 'About as loud as a fridge' },
  { maxDb: 55, text: 'About as loud as a quiet office' },
  { maxDb: 65, text: 'About as loud as a conversation' },
  { maxDb: 75, text: 'About as loud as a vacuum cleaner' },
  { maxDb: 85, text: 'About as loud as city traffic' },
  { maxDb: 95, text: 'About as loud as a lawnmower' },
  { maxDb: Infinity, text: 'As loud as a chainsaw, or louder' },
];

export function getNoiseClassTone(noiseClass) {
  return NOISE_CLASS_BADGES[noiseClass].tone;
}

export function describeLimits(period) {
  const { quietMaxDb, moderateMaxDb } = NOISE_LIMITS[period];
  const periodText = period === 'day' ? 'By day' : 'At night';
  return `${periodText}, quiet is up to ${quietMaxDb} dB and loud is over ${moderateMaxDb} dB. These limits are for outdoors; in a room, much less can disturb you.`;
}

/** Formats a level that may be unknown. A plus sign marks a lower bound. */
function formatLevel(levelDb, isLowerBound) {
  if (typeof levelDb !== 'number') return UNKNOWN_TEXT;
  return `${formatNumber(levelDb, 1)}${isLowerBound ? '+' : ''}`;
}

// A clipped input has no meaningful maximum, and understates every average that includes it.
function formatMaximum(levelDb, wasOverloaded) {
  return wasOverloaded ? 'Over' : formatLevel(levelDb);
}

/** Compares the displayed `levelDb` with an everyday sound. */
export function describeLoudness({ levelDb, isAtMicrophoneFloor }) {
  if (isAtMicrophoneFloor) return 'About as quiet as a phone can hear';
  return REFERENCE_SOUNDS.find(({ maxDb }) => levelDb < maxDb).text;
}

/** Returns the gauge's `{ valueText, unitText, badge, message }` for getMeterReading's `reading`. */
export function getMeterHeadline(reading, { period, isRunning }) {
  if (!reading) {
    const message = isRunning ? 'Listening…' : 'Press Start to see how loud it is';
    return { valueText: UNKNOWN_TEXT, unitText: 'dB(A)', badge: null, message };
  }
  const { headlineDb, isHeadlineOverloaded, isAtMicrophoneFloor, elapsedSec } = reading;
  const overloadBadge = { label: 'Overload', tone: 'danger' };
  if (isRunning && isHeadlineOverloaded) {
    const message = 'Too loud for this microphone';
    return { valueText: 'Over', unitText: 'the phone’s range', badge: overloadBadge, message };
  }
  return {
    valueText: formatLevel(headlineDb, isHeadlineOverloaded),
    unitText: isRunning ? 'dB(A)' : `dB(A) average over ${formatDuration(elapsedSec)}`,
    badge: isHeadlineOverloaded
      ? overloadBadge
      : NOISE_CLASS_BADGES[classifyNoiseLevel(headlineDb, period)],
    message: isHeadlineOverloaded
      ? 'Some of it was too loud to measure'
      : describeLoudness({ levelDb: headlineDb, isAtMicrophoneFloor }),
  };
}

export function describeHeadline({ valueText, unitText, badge, message }) {
  return badge ? `${valueText} ${unitText}. ${badge.label}. ${message}.` : message;
}

/** Returns the minimum, average and maximum of `reading`, which may be null, for a StatRow. */
export function getRunStatistics(reading) {
  const { minDb, laeqDb, maxDb, isOverloaded, wasOverloaded } = reading ?? {};
  return [
    // Once an overload has passed, the minimum comes from unclipped input.
    { label: 'Min', valueText: formatLevel(minDb, isOverloaded) },
    { label: 'Average', valueText: formatLevel(laeqDb, wasOverloaded) },
    { label: 'Max', valueText: formatMaximum(maxDb, wasOverloaded) },
  ];
}

/** Returns the `{ label, message, valueText }` rows of the details view. */
export function getDetailStatistics(reading) {
  const { lceqDb, lafMaxDb, l10Db, l90Db, elapsedSec = 0, wasOverloaded } = reading ?? {};
  return [
    {
      label: 'With bass',
      message: 'Average in dB(C), which counts bass',
      valueText: formatLevel(lceqDb, wasOverloaded),
    },
    {
      label: 'Loudest moment',
      message: 'Fast maximum, for short bangs',
      valueText: formatMaximum(lafMaxDb, wasOverloaded),
    },
    {
      label: 'Noisy spells',
      message: 'L10: exceeded 10% of the time',
      valueText: formatLevel(l10Db, wasOverloaded),
    },
    {
      label: 'Background',
      message: 'L90: exceeded 90% of the time',
      valueText: formatLevel(l90Db, wasOverloaded),
    },
    { label: 'Time measured', valueText: formatDuration(elapsedSec) },
  ];
}

export function describeStatistics(statistics) {
  return statistics
    .map(({ label, valueText }) => `${label}: ${valueText.replace(UNKNOWN_TEXT, 'not known')}.`)
    .join(' ');
}

/** Returns `{ kind, label, confidenceText }`. `kind` is `sourceGuess`, "uncertain" or "unknown". */
export function getSourceWording({ sourceGuess, confidence, isRunning, isOverloaded }) {
  if (!sourceGuess) return { kind: 'unknown', label: isRunning ? 'Listening…' : 'Not known yet' };
  // Clipping adds harmonics, so the classifier's confidence does not apply to it.
  if (isOverloaded || confidence < MIN_SOURCE_CONFIDENCE)
    return { kind: 'uncertain', label: 'Uncertain' };
  const label = SOURCE_LABELS[sourceGuess];
  // "quiet" follows from the level, so it has no confidence to show.
  if (sourceGuess === 'quiet') return { kind: sourceGuess, label };
  const percent = Math.min(Math.round(confidence * 100), 99);
  return { kind: sourceGuess, label, confidenceText: `${percent}% sure` };
}

/** Describes trend `points`, whose `y` is the displayed level. */
export function describeTrend(points) {
  if (points.length === 0) return 'The last minute: nothing measured yet.';
  const levelsDb = points.map(({ y }) => y);
  const [lowest, highest] = [Math.min(...levelsDb), Math.max(...levelsDb)];
  return `The last minute: between ${formatNumber(lowest)} and ${formatNumber(highest)} dB.`;
}

export function describeBands(bands) {
  if (!bands) return 'Level by pitch: not known.';
  const texts = bands.map(
    (levelDb, index) => `${OCTAVE_CENTRES_HZ[index]} Hz: ${formatNumber(levelDb)} dB.`,
  );
  return `Level by pitch. ${texts.join(' ')}`;
}
