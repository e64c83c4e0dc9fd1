import { convertDbToPower, convertPowerToDb, roundDb, sumLevelsDb } from './decibels';

// The assumed least and greatest share of a room's sound energy that one path carries.
const MIN_PATH_SHARE = 0.1;
const MAX_PATH_SHARE = 0.8;

export function attenuateBands(bands, attenuationByBand) {
  return bands.map((levelDb, bandIndex) => levelDb - attenuationByBand[bandIndex]);
}

/** Returns the energy difference between `bands` and `bands` less `attenuationByBand`. */
export function predictDeltaDb(bands, attenuationByBand) {
  return roundDb(sumLevelsDb(bands) - sumLevelsDb(attenuateBands(bands, attenuationByBand)));
}

/** Returns the fraction of the energy that a drop of `deltaDb` removes. */
export function getRemovedEnergyFraction(deltaDb) {
  return 1 - convertDbToPower(-deltaDb);
}

/** Returns the range of the drop in the whole room when one path drops by `pathDeltaDb`. */
export function getWholeRoomRangeDb(pathDeltaDb) {
  const getRoomDeltaDb = (pathShare) =>
    roundDb(-convertPowerToDb(1 - pathShare * getRemovedEnergyFraction(pathDeltaDb)));
  return { minDb: getRoomDeltaDb(MIN_PATH_SHARE), maxDb: getRoomDeltaDb(MAX_PATH_SHARE) };
}
