import { clampValue } from '../statistics';

// Quiet to loud. Lightness rises along the scale, so it also reads in greyscale.
export const MAP_SCALE_COLORS = ['#4B3F9E', '#9A3F9C', '#E0566B', '#FA9442', '#FDE05A'];
// The label colour that keeps a contrast of 4.5 on each of those colours.
const MAP_LABEL_COLORS = ['#FFFFFF', '#FFFFFF', '#0C1413', '#0C1413', '#0C1413'];
// A narrower scale would colour the scatter of an even surface as if it were a leak.
const MIN_SCALE_SPAN_DB = 8;

/** Returns the range of the colour scale of a surface map, or null if none has a `levelDb` yet. */
export function getLevelScale({ spots }) {
  const levelsDb = spots.map(({ levelDb }) => levelDb).filter((levelDb) => levelDb !== null);
  if (levelsDb.length === 0) return null;
  const minDb = Math.min(...levelsDb);
  return { minDb, maxDb: Math.max(...levelsDb, minDb + MIN_SCALE_SPAN_DB) };
}

/** Returns `{ fill, labelColor, intensity (0 to 1) }` of `levelDb` on a `scale`. */
export function getLevelStyle(levelDb, { minDb, maxDb }) {
  const intensity = clampValue((levelDb - minDb) / (maxDb - minDb), 0, 1);
  const colorIndex = Math.min(
    Math.floor(intensity * MAP_SCALE_COLORS.length),
    MAP_SCALE_COLORS.length - 1,
  );
  return {
    fill: MAP_SCALE_COLORS[colorIndex],
    labelColor: MAP_LABEL_COLORS[colorIndex],
    intensity,
  };
}
