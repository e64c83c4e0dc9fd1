import { getDominantBand } from './bands';
import { findLoudSurfaces, SURFACE_POSITIONS } from './weakPoint';

/**
 * Returns `{ position, dominantBand }` for each surface through which noise enters: first those
 * whose reading exceeds the centre reading, then those with only a hotspot, each loudest first.
 */
export function findIntrusionPaths({ readings, hotspots }) {
  const readingPaths = findLoudSurfaces(readings)
    .map(({ surface }) => SURFACE_POSITIONS[surface])
    .map((position) => ({ position, dominantBand: getDominantBand(readings[position].bands) }));
  const hotspotPaths = hotspots
    .filter(({ surface }) => surface in SURFACE_POSITIONS)
    .sort((first, second) => second.levelDb - first.levelDb)
    .map(({ surface, dominantBand }) => ({ position: SURFACE_POSITIONS[surface], dominantBand }));

  return [...readingPaths, ...hotspotPaths].filter(
    (path, index, paths) => paths.findIndex(({ position }) => position === path.position) === index,
  );
}
