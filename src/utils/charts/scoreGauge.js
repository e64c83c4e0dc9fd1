import { buildArcPath } from './arc';

export const GAUGE_SIZE = 128;
export const GAUGE_THICKNESS = 11;

const FULL_SWEEP_DEG = 260;

/** Returns the SVG path of the gauge's arc up to `score`. A score of 100 gives its track. */
export function buildGaugePath(score) {
  return buildArcPath({
    centre: GAUGE_SIZE / 2,
    radius: (GAUGE_SIZE - GAUGE_THICKNESS) / 2,
    startAngleDeg: -FULL_SWEEP_DEG / 2,
    sweepAngleDeg: (FULL_SWEEP_DEG * score) / 100,
  });
}
