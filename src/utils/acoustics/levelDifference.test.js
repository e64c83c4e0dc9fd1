import { compareSides } from './levelDifference';

const createSide = (levelDb, isDetected = true) => ({
  toneBands: [{ centreHz: 500, levelDb, isDetected }],
});

test('subtracts the receiver level from the source level, rounded to 0.1 dB', () => {
  expect(compareSides(createSide(70), createSide(29.96)).bandDifferences).toEqual([
    { centreHz: 500, differenceDb: 40, isLowerBound: false },
  ]);
});

test('marks a band that the receiver did not detect as a lower bound', () => {
  const { bandDifferences } = compareSides(createSide(70), createSide(10, false));
  expect(bandDifferences[0].isLowerBound).toBe(true);
});

test('leaves out a band that the source did not detect', () => {
  expect(compareSides(createSide(20, false), createSide(10, false)).bandDifferences).toEqual([]);
});

test('refuses a receiver side that is the louder', () => {
  expect(compareSides(createSide(60), createSide(80))).toEqual({ errorCode: 'sidesSwapped' });
});
