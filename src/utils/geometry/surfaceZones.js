import { clampValue } from '../statistics';

// Common sizes in Japanese flats. They scale the modes that do not measure distance.
export const TYPICAL_SURFACE_SIZES = {
  window: { widthM: 1.7, heightM: 1.2 },
  wall: { widthM: 3, heightM: 2.4 },
  door: { widthM: 0.8, heightM: 2 },
  other: { widthM: 1.5, heightM: 1.5 },
};
export const SURFACES = Object.keys(TYPICAL_SURFACE_SIZES);

const ZONE_GRID = [
  ['bottomLeft', 'bottom', 'bottomRight'],
  ['left', 'middle', 'right'],
  ['topLeft', 'top', 'topRight'],
];
export const ZONES = ZONE_GRID.flat();
export const CORNER_ZONES = ['bottomLeft', 'bottomRight', 'topLeft', 'topRight'];

// The outer share of the width or height that counts as an edge.
const EDGE_RATIO = 0.2;
// Spots that span less than this in either direction lie on a line and do not outline a surface.
const MIN_OUTLINE_SPAN_M = 0.45;

/** Returns `{ centre, widthM, heightM }` of the rectangle around the non-empty `positions`. */
export function getBounds(positions) {
  const [[left, right], [bottom, top]] = [0, 1].map((axis) => {
    const values = positions.map((position) => position[axis]);
    return [Math.min(...values), Math.max(...values)];
  });
  return {
    centre: [(left + right) / 2, (bottom + top) / 2, 0],
    widthM: right - left,
    heightM: top - bottom,
  };
}

/**
 * Returns the surface's rectangle: the drawn one in tap mode, otherwise the one around the spots.
 * Returns null while the spots outline none.
 */
export function getSurfaceOutline({ mode, surface, spots }) {
  if (mode === 'tap') return { centre: [0, 0, 0], ...TYPICAL_SURFACE_SIZES[surface] };
  if (spots.length === 0) return null;
  const bounds = getBounds(spots.map(({ position }) => position));
  return Math.min(bounds.widthM, bounds.heightM) >= MIN_OUTLINE_SPAN_M ? bounds : null;
}

export function clampToOutline(position, { centre, widthM, heightM }) {
  const [x, y] = [widthM, heightM].map((spanM, axis) =>
    clampValue(position[axis], centre[axis] - spanM / 2, centre[axis] + spanM / 2),
  );
  return [x, y, 0];
}

function getZoneIndex(offsetM, spanM) {
  return Math.abs(offsetM) < (0.5 - EDGE_RATIO) * spanM ? 1 : 1 + Math.sign(offsetM);
}

/** Returns the one of `ZONES` in which `position` lies, or null without an `outline`. */
export function getZone(position, outline) {
  if (!outline) return null;
  const { centre, widthM, heightM } = outline;
  const rowIndex = getZoneIndex(position[1] - centre[1], heightM);
  return ZONE_GRID[rowIndex][getZoneIndex(position[0] - centre[0], widthM)];
}

/** Returns the corners, the middles of the edges and the centre of `outline`, in walking order. */
export function getGridPositions({ centre, widthM, heightM }) {
  return [1, 0, -1].flatMap((row) =>
    (row === 0 ? [1, 0, -1] : [-1, 0, 1]).map((column) => [
      centre[0] + (column * widthM) / 2,
      centre[1] + (row * heightM) / 2,
      0,
    ]),
  );
}
