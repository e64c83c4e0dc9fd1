import { findDecayTail } from './decayTail';
import { fitT20Blocks, getEnergyDecayCurve, shrinkToWideBand } from './reverbTime';

const BLOCK_COUNT = 1500;
const backgroundPower = 1000;

function createEnvelope(getPower) {
  const envelope = new Float64Array(BLOCK_COUNT + 1);
  for (let index = 0; index < BLOCK_COUNT; index++) {
    envelope[index + 1] = envelope[index] + getPower(index);
  }
  return envelope;
}

const findTail = (envelope) =>
  findDecayTail(envelope, { startIndex: 0, endIndex: BLOCK_COUNT }, backgroundPower);

test.each([
  { rt60Blocks: 100, rangeDb: 60 },
  { rt60Blocks: 250, rangeDb: 35 },
  { rt60Blocks: 250, rangeDb: 15 },
  { rt60Blocks: 1000, rangeDb: 25 },
])('recovers $rt60Blocks blocks from $rangeDb dB above the noise', ({ rt60Blocks, rangeDb }) => {
  const envelope = createEnvelope(
    (index) => backgroundPower * (1 + 10 ** ((rangeDb - (60 * index) / rt60Blocks) / 10)),
  );
  const curveDb = getEnergyDecayCurve(envelope, { tail: findTail(envelope), backgroundPower });
  expect(fitT20Blocks(curveDb) / rt60Blocks).toBeCloseTo(1, 2);
});

test('a rising level has no tail', () => {
  expect(findTail(createEnvelope((index) => backgroundPower * (100 + index)))).toBeNull();
});

test.each([
  ['falls at once', [0, -1, -30, -31, -32, -33, -34]],
  ['never reaches -25 dB', [0, -5, -6, -7, -8, -9, -10, -11]],
])('a curve that %s has no T20', (_, curveDb) => {
  expect(fitT20Blocks(curveDb)).toBeNull();
});

describe('shrinkToWideBand', () => {
  const getShift = (octaveMeanSec, wideBandRatio) =>
    shrinkToWideBand(octaveMeanSec, wideBandRatio * octaveMeanSec) / octaveMeanSec - 1;

  test('moves a short decay further than a long one', () => {
    expect(getShift(1.5, 1.1)).toBeGreaterThan(0);
    expect(getShift(0.25, 1.1)).toBeGreaterThan(3 * getShift(1.5, 1.1));
  });

  test.each([0.1, 0.5, 0.8, 1.25, 2, 10])(
    'moves 0.3 s by under 3% when the wide band is %f times as long',
    (wideBandRatio) => {
      expect(Math.abs(getShift(0.3, wideBandRatio))).toBeLessThan(0.03);
    },
  );
});
