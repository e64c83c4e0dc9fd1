import { createRandom } from '../../../dev/signals/random';
import { getFrameEdges, getFrameHolds } from '../../../dev/soundMap/framePath';
import { simulateSweep } from '../../../dev/soundMap/simulatedSweep';
import { getPlanarDistanceM, interpolateVectors } from '../../../src/utils/geometry/vectors';
import { clampValue, getMean, getMedian, getPercentile } from '../../../src/utils/statistics';
import { getRate } from '../../support/metrics';

// Each count is run with a slit and again without one.
const SCENARIO_COUNT = 200;
const WINDOW_SIZE = { widthM: 1.7, heightM: 1.2 };
const HOLD_STEP_M = 0.3;
const SLIT_LENGTH_M = 0.4;
const SLIT_EXCESS_RANGE_DB = [6, 12];
const SLIT_SPECTRA = ['hiss', 'pink', 'traffic'];
const DIFFUSE_LEVEL_RANGE_DB = [35, 50];
const MEAN_CAR_INTERVAL_SEC = 30;
// From before the start until after the longest sweep.
const TRAFFIC_RANGE_SEC = [-30, 600];
// A car at 40 km/h on a road 8 to 22 m away.
const CAR_HALF_WIDTH_RANGE_SEC = [0.7, 2];
const MAX_SLIT_DISTANCE_M = 0.25;

function createSlit(random) {
  const edges = getFrameEdges(WINDOW_SIZE);
  const { widthM, heightM } = WINDOW_SIZE;
  const isHorizontal = random.getUniform(0, widthM + heightM) < widthM;
  const { start, end, lengthM } = edges[random.pickItem(isHorizontal ? [0, 2] : [1, 3])];
  const offsetM = random.getUniform(0, lengthM - SLIT_LENGTH_M);
  return {
    start: interpolateVectors(start, end, offsetM / lengthM),
    end: interpolateVectors(start, end, (offsetM + SLIT_LENGTH_M) / lengthM),
    excessDb: random.getUniform(...SLIT_EXCESS_RANGE_DB),
    spectrum: random.pickItem(SLIT_SPECTRA),
  };
}

/** Arrivals are a Poisson process: the intervals between cars are exponentially distributed. */
function createCars(random) {
  const [startSec, endSec] = TRAFFIC_RANGE_SEC;
  const getIntervalSec = () => random.getExponential(MEAN_CAR_INTERVAL_SEC);
  const cars = [];
  for (let peakSec = startSec + getIntervalSec(); peakSec < endSec; peakSec += getIntervalSec()) {
    cars.push({ peakSec, halfWidthSec: random.getUniform(...CAR_HALF_WIDTH_RANGE_SEC) });
  }
  return cars;
}

/** The slit is horizontal or vertical, so its nearest point is found axis by axis. */
function getSlitDistanceM(position, { start, end }) {
  const nearestPoint = position.map((value, axis) =>
    clampValue(value, Math.min(start[axis], end[axis]), Math.max(start[axis], end[axis])),
  );
  return getPlanarDistanceM(position, nearestPoint);
}

function runScenario(random, hasSlit) {
  const field = {
    levelDb: random.getUniform(...DIFFUSE_LEVEL_RANGE_DB),
    slits: hasSlit ? [createSlit(random)] : [],
    cars: createCars(random),
    seed: Math.floor(random.getUniform(0, 2 ** 31)),
  };
  const result = simulateSweep({ holds: getFrameHolds(WINDOW_SIZE, HOLD_STEP_M), field, random });
  const topSpot = result.spots[result.hotspots[0]?.spotIndex];
  const slitDistanceM =
    hasSlit && topSpot ? getSlitDistanceM(topSpot.trackedPosition, field.slits[0]) : Infinity;
  return { ...result, slitDistanceM };
}

function measureMetrics({ seed }) {
  const random = createRandom(seed);
  const [leakResults, leakFreeResults] = [true, false].map((hasSlit) =>
    Array.from({ length: SCENARIO_COUNT }, () => runScenario(random, hasSlit)),
  );
  const results = [...leakResults, ...leakFreeResults];

  const trackingErrorsM = results.flatMap(({ spots }) =>
    spots.map((spot) => getPlanarDistanceM(spot.trackedPosition, spot.truePosition)),
  );
  return [
    {
      key: 'leakDetectionRate',
      label: `Top hotspot within ${MAX_SLIT_DISTANCE_M} m of the slit (${SCENARIO_COUNT} sweeps)`,
      value: getRate(leakResults, ({ slitDistanceM }) => slitDistanceM <= MAX_SLIT_DISTANCE_M),
      unit: '%',
      minimum: 0.9,
    },
    {
      key: 'falsePositiveRate',
      label: `Leak-free sweeps with a hotspot (${SCENARIO_COUNT} sweeps)`,
      value: getRate(leakFreeResults, ({ hotspots }) => hotspots.length > 0),
      unit: '%',
      maximum: 0.05,
    },
    {
      key: 'missedLeakRate',
      label: 'Sweeps with a slit and no hotspot',
      value: getRate(leakResults, ({ hotspots }) => hotspots.length === 0),
      unit: '%',
    },
    {
      key: 'medianPositionErrorM',
      label: 'Median distance from the top hotspot to the slit',
      value: getMedian(leakResults.map((result) => result.slitDistanceM).filter(Number.isFinite)),
      unit: 'm',
    },
    {
      key: 'medianTrackingErrorM',
      label: 'Median tracking error of a spot',
      value: getMedian(trackingErrorsM),
      unit: 'm',
    },
    {
      key: 'p95TrackingErrorM',
      label: '95th percentile of the tracking error',
      value: getPercentile(trackingErrorsM, 95),
      unit: 'm',
    },
    {
      key: 'lostTrackingRate',
      label: 'Sweeps that lost tracking',
      value: getRate(results, ({ lossCount }) => lossCount > 0),
      unit: '%',
    },
    {
      key: 'meanDurationSec',
      label: 'Mean duration with a slit',
      value: getMean(leakResults.map(({ durationSec }) => durationSec)),
      unit: 's',
    },
  ];
}

export const section = {
  name: 'map',
  title: 'Simulated tracked sweeps of a window',
  measureMetrics,
};
