import { classifyNoiseLevel } from '../acoustics/noiseLimits';
import { clampValue } from '../statistics';
import { getArcPoint } from './arc';

export const GAUGE_RANGE_DB = { min: 20, max: 100 };
const GAUGE_END_ANGLE_DEG = 110;

const TICK_STEP_DB = 1.25;
const MAJOR_TICK_STEP_DB = 10;
const SPAN_DB = GAUGE_RANGE_DB.max - GAUGE_RANGE_DB.min;

// Radii as fractions of the gauge's width. The pointer runs outside the ticks.
const TICK_RADII = { outer: 0.455, minorInner: 0.405, majorInner: 0.378 };

/** Returns the angle of `levelDb`, clockwise from the top and clamped to the scale. */
export function getGaugeAngleDeg(levelDb) {
  const fraction = clampValue((levelDb - GAUGE_RANGE_DB.min) / SPAN_DB, 0, 1);
  return (2 * fraction - 1) * GAUGE_END_ANGLE_DEG;
}

/** Returns the `{ levelDb, noiseClass, path }` of each tick of a gauge that is `width` wide. */
export function layOutGaugeTicks({ width, period }) {
  return Array.from({ length: SPAN_DB / TICK_STEP_DB + 1 }, (_, index) => {
    const levelDb = GAUGE_RANGE_DB.min + index * TICK_STEP_DB;
    const angleDeg = getGaugeAngleDeg(levelDb);
    const formatPoint = (radius) => {
      const { x, y } = getArcPoint({ centre: width / 2, radius: radius * width, angleDeg });
      return `${x.toFixed(2)} ${y.toFixed(2)}`;
    };
    const isMajor = levelDb % MAJOR_TICK_STEP_DB === 0;
    const innerRadius = isMajor ? TICK_RADII.majorInner : TICK_RADII.minorInner;
    return {
      levelDb,
      noiseClass: classifyNoiseLevel(levelDb, period),
      path: `M${formatPoint(innerRadius)}L${formatPoint(TICK_RADII.outer)}`,
    };
  });
}
