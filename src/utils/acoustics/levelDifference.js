import { getMedian } from '../statistics';
import { roundDb } from './decibels';

export const TEST_SURFACES = ['wall', 'door', 'window'];

// Moving about in one room changes a band by less than this.
const MAX_NEGATIVE_DIFFERENCE_DB = 3;

/**
 * Compares the test-signal analyzer's results for the two sides of a partition.
 * Returns `{ bandDifferences }`, or `{ errorCode: 'sidesSwapped' }` if `receiver` is the louder.
 * A band that is not detected in `source` is left out.
 */
export function compareSides(source, receiver) {
  const bandDifferences = source.toneBands.flatMap((sourceBand, index) => {
    if (!sourceBand.isDetected) return [];
    const receiverBand = receiver.toneBands[index];
    return {
      centreHz: sourceBand.centreHz,
      differenceDb: roundDb(sourceBand.levelDb - receiverBand.levelDb),
      isLowerBound: !receiverBand.isDetected,
    };
  });
  const differencesDb = bandDifferences.map((band) => band.differenceDb);
  const isSwapped =
    bandDifferences.some((band) => !band.isLowerBound) &&
    getMedian(differencesDb) < -MAX_NEGATIVE_DIFFERENCE_DB;
  return isSwapped ? { errorCode: 'sidesSwapped' } : { bandDifferences };
}
