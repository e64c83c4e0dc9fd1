import { POSITIONS } from '../acoustics/weakPoint';

const POSITION_SERIES = {
  centre: { label: 'Centre', color: 'seriesCentre', dashPattern: [1, 5] },
  window: { label: 'Window', color: 'seriesWindow' },
  neighbour: { label: 'Wall', color: 'seriesWall', dashPattern: [9, 5] },
  door: { label: 'Door', color: 'seriesDoor', dashPattern: [4, 5] },
};

/**
 * Returns a band-chart series for each reading. One offset applies to all, so that the gaps
 * between the lines are those of the raw levels.
 */
export function getPositionSeries({ readings, calibrationOffsetDb }) {
  return POSITIONS.filter((position) => readings[position]).map((position) => ({
    ...POSITION_SERIES[position],
    bands: readings[position].bands.map((levelDb) => levelDb + calibrationOffsetDb),
  }));
}
