import { roundDb } from './decibels';

const HOURS_PER_DAY = 24;

// `quietMaxDb` is Japan's Environmental Quality Standard for Noise in residential areas (types A
// and B), which applies outdoors. `moderateMaxDb` is 10 dB above it.
export const NOISE_LIMITS = {
  day: { quietMaxDb: 55, moderateMaxDb: 65 },
  night: { quietMaxDb: 45, moderateMaxDb: 55 },
};

export const NOISE_CLASSES = ['quiet', 'moderate', 'loud'];

export const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);

/** Wraps any integer `hour` into 0 to 23. */
export function wrapHour(hour) {
  return ((hour % HOURS_PER_DAY) + HOURS_PER_DAY) % HOURS_PER_DAY;
}

/** Returns "day" or "night" for a local `hour`. Either period may span midnight. */
export function getPeriod(hour, { dayStartHour, nightStartHour }) {
  return wrapHour(hour - dayStartHour) < wrapHour(nightStartHour - dayStartHour) ? 'day' : 'night';
}

/** Returns "quiet", "moderate" or "loud" for a calibrated `levelDb`, rounded as it is displayed. */
export function classifyNoiseLevel(levelDb, period) {
  const { quietMaxDb, moderateMaxDb } = NOISE_LIMITS[period];
  if (roundDb(levelDb) <= quietMaxDb) return 'quiet';
  return roundDb(levelDb) <= moderateMaxDb ? 'moderate' : 'loud';
}
