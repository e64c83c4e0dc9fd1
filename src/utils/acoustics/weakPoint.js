import { roundDb } from './decibels';

export const POSITIONS = ['centre', 'window', 'neighbour', 'door'];

// The position at which each surface of the room is measured.
export const SURFACE_POSITIONS = { window: 'window', wall: 'neighbour', door: 'door' };

// A smaller excess over the centre is within the variation between two readings.
export const MIN_EXCESS_DB = 2;

/** Returns the raw level at `position` over the centre's, or null if either is missing. */
export function getExcessDb(readings, position) {
  if (!readings.centre || !readings[position]) return null;
  return roundDb(readings[position].laeqDb - readings.centre.laeqDb);
}

/** Returns the surfaces that are MIN_EXCESS_DB or more above the centre, loudest first. */
export function findLoudSurfaces(readings) {
  return Object.entries(SURFACE_POSITIONS)
    .map(([surface, position]) => ({ surface, excessDb: getExcessDb(readings, position) }))
    .filter(({ excessDb }) => excessDb !== null && excessDb >= MIN_EXCESS_DB)
    .sort((first, second) => second.excessDb - first.excessDb);
}

/** Returns "window", "wall", "door" or "unknown". */
export function findWeakPoint(readings) {
  return findLoudSurfaces(readings)[0]?.surface ?? 'unknown';
}
