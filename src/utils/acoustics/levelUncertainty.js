import { getMean, sumValues } from '../statistics';
import { DB_PER_RELATIVE_POWER, convertDbToPower, roundDb } from './decibels';

// The 1 s levels of steady noise spread by 0.65 dB at most (one octave at 63 Hz).
const STEADY_MAX_SPREAD_DB = 1;

// A car takes about this long to pass, so a varying source gives no more independent levels.
const MIN_VARYING_CORRELATION_SEC = 5;

// Assumed error of holding the phone at the same spot a second time.
const REPOSITIONING_UNCERTAINTY_DB = 1;

// Two-sided 95% quantiles of Student's t distribution, as [degrees of freedom, quantile].
const T_QUANTILES = [
  [60, 2.0],
  [30, 2.04],
  [20, 2.09],
  [15, 2.13],
  [10, 2.23],
  [8, 2.31],
  [6, 2.45],
  [5, 2.57],
  [4, 2.78],
  [3, 3.18],
  [2, 4.3],
  [0, 12.71],
];

function getTQuantile(degreesOfFreedom) {
  return T_QUANTILES.find(([minDegreesOfFreedom]) => degreesOfFreedom >= minDegreesOfFreedom)[1];
}

function sumLagProducts(values, lag) {
  return sumValues(values.slice(lag).map((value, index) => value * values[index]));
}

/** Integrates the autocorrelation of zero-mean 1 s `deviations` up to its first zero crossing. */
function getCorrelationSec(deviations) {
  const squareSum = sumLagProducts(deviations, 0);
  let correlationSec = 1;
  for (let lag = 1; lag < deviations.length; lag++) {
    const autocorrelation = sumLagProducts(deviations, lag) / squareSum;
    if (autocorrelation <= 0) break;
    correlationSec += 2 * autocorrelation;
  }
  return correlationSec;
}

export function isSourceVarying({ spreadDb }) {
  return spreadDb > STEADY_MAX_SPREAD_DB;
}

/**
 * Summarises two or more 1 s levels. `spreadDb` is the relative standard deviation of their
 * powers, because LAeq is a mean of powers. `correlationSec` is the time per independent level.
 */
export function summarizeLevelVariation(secondLevelsDb) {
  const powers = secondLevelsDb.map(convertDbToPower);
  const meanPower = getMean(powers);
  const deviations = powers.map((power) => power / meanPower - 1);
  const squareSum = sumLagProducts(deviations, 0);
  const spreadDb = roundDb(DB_PER_RELATIVE_POWER * Math.sqrt(squareSum / (powers.length - 1)));
  if (!isSourceVarying({ spreadDb })) return { spreadDb, correlationSec: 1 };

  const correlationSec = Math.max(getCorrelationSec(deviations), MIN_VARYING_CORRELATION_SEC);
  return { spreadDb, correlationSec: Math.round(correlationSec) };
}

/**
 * Returns the 95% uncertainty of the difference of two readings' LAeq. A reading that fell in a
 * gap between cars looks steady, so both take the larger `spreadDb` and `correlationSec`.
 */
export function getDifferenceUncertaintyDb(firstReading, secondReading) {
  const spreadDb = Math.max(firstReading.spreadDb, secondReading.spreadDb);
  const correlationSec = Math.max(firstReading.correlationSec, secondReading.correlationSec);
  const [firstCount, secondCount] = [firstReading, secondReading].map(({ durationSec }) =>
    Math.max(durationSec / correlationSec, 1),
  );
  const standardErrorDb = spreadDb * Math.sqrt(1 / firstCount + 1 / secondCount);
  const tQuantile = getTQuantile(Math.max(firstCount, secondCount) - 1);
  return roundDb(Math.hypot(tQuantile * standardErrorDb, REPOSITIONING_UNCERTAINTY_DB));
}
