// Converts between a map draft, the stored records and a "surface map", which screens and the report
// draw: `{ surface, mode, finding, dominantBand, calibrationOffsetDb, spots, hotspots }`.
// Its spots are `{ position, levelDb }`, and its hotspots have a `position`, the strongest first.
import { getDominantBand } from '../acoustics/bands';
import { roundDb } from '../acoustics/decibels';
import { evaluateMap, getSpotBands, getSpotLevelDb, isMeasured } from '../acoustics/hotspots';
import { SURFACES } from '../geometry/surfaceZones';

const CENTIMETRES_PER_M = 100;

function convertToCentimetres(lengthM) {
  // Adding 0 turns -0 into 0.
  return Math.round(lengthM * CENTIMETRES_PER_M) + 0;
}

/** Returns the surface map of a `draft`. It has a finding and hotspots only once `isFinished`. */
export function getDraftMap(draft, { isFinished, roomLevelDb, calibrationOffsetDb }) {
  const { surface, mode } = draft;
  const spots = draft.spots.map((spot) => ({
    position: spot.position,
    holdCount: spot.holds.length,
    levelDb: isMeasured(spot) ? getSpotLevelDb(spot) : null,
    dominantBand: isMeasured(spot) ? getDominantBand(getSpotBands(spot)) : null,
  }));
  const map = { surface, mode, calibrationOffsetDb, spots };
  if (!isFinished) return { ...map, finding: null, dominantBand: null, hotspots: [] };
  const result = evaluateMap(draft, roomLevelDb);
  return { ...map, ...result, hotspots: result.hotspots.map((spot) => ({ ...spot, surface })) };
}

/** Returns `{ soundMap, hotspots }` of a finished surface `map`, without `id` and `diagnosisId`. */
export function getMapRecords(map) {
  const { surface, mode, finding, dominantBand, calibrationOffsetDb } = map;
  const spots = map.spots.map(({ position: [x, y], levelDb }) => [
    convertToCentimetres(x),
    convertToCentimetres(y),
    Math.round(levelDb) + 0,
  ]);
  const hotspots = map.hotspots.map((hotspot) => {
    const [x, y, z] = hotspot.position.map(
      (lengthM) => convertToCentimetres(lengthM) / CENTIMETRES_PER_M,
    );
    return {
      x,
      y,
      z,
      surface,
      zone: hotspot.zone,
      levelDb: roundDb(hotspot.levelDb),
      excessDb: roundDb(hotspot.excessDb),
      dominantBand: hotspot.dominantBand,
    };
  });
  return {
    soundMap: { surface, mode, finding, dominantBand, calibrationOffsetDb, spots },
    hotspots,
  };
}

/** Returns the surface maps that are stored with a diagnosis, in the order of `SURFACES`. */
export function getSurfaceMaps({ soundMaps, hotspots }) {
  return SURFACES.flatMap((surface) => soundMaps.filter((map) => map.surface === surface)).map(
    (map) => ({
      ...map,
      spots: map.spots.map(([xCm, yCm, levelDb]) => ({
        position: [xCm / CENTIMETRES_PER_M, yCm / CENTIMETRES_PER_M, 0],
        levelDb,
      })),
      hotspots: hotspots
        .filter(({ surface }) => surface === map.surface)
        .map((hotspot) => ({ ...hotspot, position: [hotspot.x, hotspot.y, hotspot.z] }))
        .sort((a, b) => b.excessDb - a.excessDb),
    }),
  );
}
