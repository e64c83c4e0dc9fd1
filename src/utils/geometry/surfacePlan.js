import { getBounds, getSurfaceOutline, TYPICAL_SURFACE_SIZES } from './surfaceZones';

// Keeps the first few spots of a sweep from being drawn hugely enlarged.
const MIN_PLAN_SPAN_M = 0.9;
const DEFAULT_PADDING = 26;

// The details drawn inside an outline, as [x1, y1, x2, y2] in fractions of its size from top left.
const DETAIL_LINES = {
  window: [[0.5, 0, 0.5, 1]],
};

/**
 * Returns the largest `{ width, height }` within `maxSize` that the plan of `map` can fill. Its
 * proportions are a typical surface's until the spots exceed that, so it is stable during a sweep.
 */
export function getPlanSize(map, maxSize) {
  const sizes = [TYPICAL_SURFACE_SIZES[map.surface], getSurfaceOutline(map)].filter(Boolean);
  const widthM = Math.max(MIN_PLAN_SPAN_M, ...sizes.map((size) => size.widthM));
  const heightM = Math.max(MIN_PLAN_SPAN_M, ...sizes.map((size) => size.heightM));
  const margin = 2 * DEFAULT_PADDING;
  const pointsPerM = Math.max(
    Math.min((maxSize.width - margin) / widthM, (maxSize.height - margin) / heightM),
    0,
  );
  return {
    width: Math.min(Math.round(widthM * pointsPerM + margin), maxSize.width),
    height: Math.min(Math.round(heightM * pointsPerM + margin), maxSize.height),
  };
}

/**
 * Lays a `map` (`{ mode, surface, spots: [{ position }] }`) out in a drawing of `width` by `height`,
 * to scale and seen from the room. `extraPositions` are kept in view too. Returns:
 * - `frame`: `{ x, y, width, height }` of the surface, or null if the spots outline none;
 * - `lines`: `[{ x1, y1, x2, y2 }]`, such as where the panes of a window meet;
 * - `pointsPerM`, and the converters `getPoint(position)` and `getPosition({ x, y })`.
 */
export function getPlanLayout(
  map,
  { width, height, padding = DEFAULT_PADDING, extraPositions = [] },
) {
  const outline = getSurfaceOutline(map);
  const positions = [...map.spots.map(({ position }) => position), ...extraPositions];
  const view =
    map.mode === 'tap' ? outline : getBounds(positions.length > 0 ? positions : [[0, 0, 0]]);
  const pointsPerM = Math.min(
    Math.max(width - 2 * padding, 1) / Math.max(view.widthM, MIN_PLAN_SPAN_M),
    Math.max(height - 2 * padding, 1) / Math.max(view.heightM, MIN_PLAN_SPAN_M),
  );

  function getPoint(position) {
    return {
      x: width / 2 + (position[0] - view.centre[0]) * pointsPerM,
      y: height / 2 - (position[1] - view.centre[1]) * pointsPerM,
    };
  }

  function getPosition({ x, y }) {
    return [
      view.centre[0] + (x - width / 2) / pointsPerM,
      view.centre[1] - (y - height / 2) / pointsPerM,
      0,
    ];
  }

  const frame = outline && {
    ...getPoint([outline.centre[0] - outline.widthM / 2, outline.centre[1] + outline.heightM / 2]),
    width: outline.widthM * pointsPerM,
    height: outline.heightM * pointsPerM,
  };
  const lines = ((frame && DETAIL_LINES[map.surface]) ?? []).map(([x1, y1, x2, y2]) => ({
    x1: frame.x + x1 * frame.width,
    y1: frame.y + y1 * frame.height,
    x2: frame.x + x2 * frame.width,
    y2: frame.y + y2 * frame.height,
  }));
  return { frame, lines, pointsPerM, getPoint, getPosition };
}
