import { BLOCK_MS } from './envelope';
import { isTailCut } from './knockDecay';

const DECAY_MS = 30;
const CROSSING_INDEX = DECAY_MS / BLOCK_MS;
const TRACE_LENGTH = 3 * CROSSING_INDEX;

/** Returns a trace that is curved on its way to -20 dB, as both a beat and a gate can make it. */
function createCurvedTrace(getTailLevelDb) {
  const levelsDb = Array.from({ length: TRACE_LENGTH }, (_, index) => {
    const progress = index / CROSSING_INDEX;
    return progress < 1 ? -20 * progress ** 2 : getTailLevelDb(progress);
  });
  return { levelsDb, crossingIndex: CROSSING_INDEX, backgroundRatio: 1e-5 };
}

test('a curved decay whose tail continues at its mean rate is not cut', () => {
  const trace = createCurvedTrace((progress) => -20 * progress);
  expect(isTailCut(trace, DECAY_MS)).toBe(false);
});

test('a curved decay that keeps accelerating is cut', () => {
  const trace = createCurvedTrace((progress) => -20 * progress ** 3);
  expect(isTailCut(trace, DECAY_MS)).toBe(true);
});
