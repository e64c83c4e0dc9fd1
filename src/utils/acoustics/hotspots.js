// A spot is `{ position, holds, isSkipped }`, with the octave bands of each hold in `holds`.
import { MICROPHONE_FLOOR_DB } from '../dsp/constants';
import { CORNER_ZONES, getSurfaceOutline, getZone } from '../geometry/surfaceZones';
import { getPlanarDistanceM } from '../geometry/vectors';
import { getMedian, getPercentile } from '../statistics';
import { getBandGroupLevelDb, getDominantBand, OCTAVE_CENTRES_HZ } from './bands';
import { sumLevelsDb } from './decibels';
import { MIN_EXCESS_DB as WEAK_POINT_MIN_EXCESS_DB } from './weakPoint';

// With fewer spots, one leak can raise the median that it is compared with.
export const MIN_SPOT_COUNT = 5;
export const MAX_HOTSPOT_COUNT = 3;
const HOTSPOT_MIN_EXCESS_DB = 3;
const STRONG_LEAK_MIN_EXCESS_DB = 6;
const MAX_HOLD_DISAGREEMENT_DB = 3;
// The lower quartile is unchanged when traffic has raised half of the spots.
const BACKGROUND_PERCENT = 25;
// A hold may end this far over the background, in the tail of a passing sound.
const BACKGROUND_TOLERANCE_DB = 1;
// Where the quiet spots scatter, as under a television or in standing waves, chance makes loud
// ones too. A hotspot must then exceed that scatter by this factor.
const SCATTER_FACTOR = 4;
// The scatter that the background tolerance alone leaves in simulated sweeps.
const INHERENT_SCATTER_DB = 0.6;
// Loud spots this close are neighbours in a sweep, and hear the same leak.
const SAME_LEAK_DISTANCE_M = 0.45;
// Reflection alone adds up to this much bass where three surfaces meet, and where two do.
const CORNER_BASS_GAIN_DB = 9;
const WALL_EDGE_BASS_GAIN_DB = 6;

export function isMeasured({ holds }) {
  return holds.length > 0;
}

/** Returns the bands of the quietest hold of a measured spot, since a passing sound only adds. */
export function getSpotBands({ holds }) {
  const levelsDb = holds.map(sumLevelsDb);
  return holds[levelsDb.indexOf(Math.min(...levelsDb))];
}

/** Two holds that disagree at any spot show that sounds are passing. */
function hasPassingSounds(spots) {
  return spots.some(({ holds }) => {
    if (holds.length < 2) return false;
    return Math.abs(sumLevelsDb(holds[0]) - sumLevelsDb(holds[1])) > MAX_HOLD_DISAGREEMENT_DB;
  });
}

/**
 * A second hold confirms a strong leak of findLeaks. A passing sound can lift two holds, so a weak
 * leak needs a third, as does every leak while sounds are passing.
 */
export function hasEnoughHolds({ spotIndex, excessDb }, spots) {
  const isDoubtful = excessDb < STRONG_LEAK_MIN_EXCESS_DB || hasPassingSounds(spots);
  return spots[spotIndex].holds.length >= (isDoubtful ? 3 : 2);
}

export function getSpotLevelDb(spot) {
  return sumLevelsDb(getSpotBands(spot));
}

/**
 * Returns the level above which a hold is louder than the background of the measured `spots`, and
 * is extended.
 */
export function getLoudLevelDb(spots) {
  const levelsDb = spots.filter(isMeasured).map(getSpotLevelDb);
  return levelsDb.length > 0
    ? getPercentile(levelsDb, BACKGROUND_PERCENT) + BACKGROUND_TOLERANCE_DB
    : Infinity;
}

function getBassGainDb(surface, zone) {
  if (CORNER_ZONES.includes(zone)) return CORNER_BASS_GAIN_DB;
  return surface === 'wall' && zone !== 'middle' ? WALL_EDGE_BASS_GAIN_DB : 0;
}

/** Returns the level of `bands` without the bass over `typicalBassDb` that reflection explains. */
function removeBassGain(bands, typicalBassDb, bassGainDb) {
  const bassDb = getBandGroupLevelDb(bands, 'low');
  return sumLevelsDb([
    Math.min(bassDb, Math.max(bassDb - bassGainDb, typicalBassDb)),
    getBandGroupLevelDb(bands, 'mid'),
    getBandGroupLevelDb(bands, 'high'),
  ]);
}

function getTypicalBands(spots) {
  const spotBands = spots.map(getSpotBands);
  return OCTAVE_CENTRES_HZ.map((_, bandIndex) =>
    getMedian(spotBands.map((bands) => bands[bandIndex])),
  );
}

/** Returns every spot with its `excessDb` over the others, the largest first. */
function rankSpots(map) {
  const { surface, spots, comparisonBands } = map;
  const outline = getSurfaceOutline(map);
  const levelsDb = spots.map(getSpotLevelDb);
  const typicalBassDb = getBandGroupLevelDb(getTypicalBands(spots), 'low');
  // Passing sounds lift many spots, and the median with them.
  const referencePercent = hasPassingSounds(spots) ? BACKGROUND_PERCENT : 50;
  // A sound that started during the sweep lifts the second holds, and this one with them.
  const comparisonDb = comparisonBands
    ? sumLevelsDb(comparisonBands) - BACKGROUND_TOLERANCE_DB
    : -Infinity;
  return spots
    .map((spot, spotIndex) => {
      const bands = getSpotBands(spot);
      const zone = getZone(spot.position, outline);
      const otherLevelsDb = levelsDb.filter((_, index) => index !== spotIndex);
      const othersDb = getPercentile(otherLevelsDb, referencePercent);
      const directDb = removeBassGain(bands, typicalBassDb, getBassGainDb(surface, zone));
      return {
        spotIndex,
        position: spot.position,
        zone,
        levelDb: levelsDb[spotIndex],
        dominantBand: getDominantBand(bands),
        excessDb: directDb - Math.max(othersDb, comparisonDb),
      };
    })
    .sort((a, b) => b.excessDb - a.excessDb);
}

/** The scatter is taken among the quietest spots, which a leak or a passing car lifts least. */
function getMinExcessDb(spots) {
  // Passing sounds explain the scatter, and a third hold guards against them instead.
  if (hasPassingSounds(spots)) return HOTSPOT_MIN_EXCESS_DB;
  const levelsDb = spots.map(({ holds }) => sumLevelsDb(holds[0]));
  const scatterDb = getPercentile(levelsDb, 40) - getPercentile(levelsDb, 5);
  return Math.max(HOTSPOT_MIN_EXCESS_DB, SCATTER_FACTOR * (scatterDb - INHERENT_SCATTER_DB));
}

/**
 * Returns the loudest spot of each leak of a fully measured `map`, the strongest first. Each is a
 * hotspot once it has enough holds, and a candidate until then.
 */
export function findLeaks(map) {
  const minExcessDb = getMinExcessDb(map.spots);
  const leaks = [];
  for (const spot of rankSpots(map)) {
    const isNewLeak = leaks.every(
      ({ position }) => getPlanarDistanceM(position, spot.position) > SAME_LEAK_DISTANCE_M,
    );
    const { isSkipped } = map.spots[spot.spotIndex];
    if (spot.excessDb >= minExcessDb && isNewLeak && !isSkipped) leaks.push(spot);
  }
  return leaks.slice(0, MAX_HOTSPOT_COUNT);
}

/** Returns the index of the spot nearest to `position` that is no louder than the median. */
export function findComparisonSpotIndex(spots, position) {
  const medianDb = getMedian(spots.map(getSpotLevelDb));
  const distancesM = spots.map((spot) =>
    getSpotLevelDb(spot) <= medianDb ? getPlanarDistanceM(spot.position, position) : Infinity,
  );
  return distancesM.indexOf(Math.min(...distancesM));
}

function classifyMapWithoutHotspots(spots, roomLevelDb) {
  const firstLevelsDb = spots.map(({ holds }) => sumLevelsDb(holds[0]));
  const loudestDb = Math.max(...firstLevelsDb);
  const medianDb = getMedian(firstLevelsDb);
  if (loudestDb < MICROPHONE_FLOOR_DB + HOTSPOT_MIN_EXCESS_DB) return 'tooQuiet';
  const hadCandidate = spots.some(({ holds, isSkipped }) => holds.length > 1 || isSkipped);
  const isOverRoom = roomLevelDb !== null && medianDb - roomLevelDb >= WEAK_POINT_MIN_EXCESS_DB;
  const isEven = !hadCandidate && getMinExcessDb(spots) === HOTSPOT_MIN_EXCESS_DB;
  return isOverRoom && isEven ? 'even' : 'noClearLeak';
}

/**
 * Returns `{ finding, dominantBand, hotspots }` of a fully measured `map`. `finding` is "hotspots",
 * "even", "noClearLeak" or "tooQuiet". `roomLevelDb` is the level at the room's centre, or null.
 */
export function evaluateMap(map, roomLevelDb) {
  const hotspots = findLeaks(map).filter((leak) => hasEnoughHolds(leak, map.spots));
  return {
    finding: hotspots.length > 0 ? 'hotspots' : classifyMapWithoutHotspots(map.spots, roomLevelDb),
    dominantBand: getDominantBand(getTypicalBands(map.spots)),
    hotspots,
  };
}
