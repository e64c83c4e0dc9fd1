import { isClipped } from './clipping';
import { countBlocks, getMeanPower, WINDOW_BLOCKS } from './envelope';

export const ATTACK_BLOCKS = countBlocks(50);

function getLowBandRatio(capture, attackRange) {
  const samples = capture.getSamples(attackRange);
  let sum = 0;
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    sum += samples[index];
    energy += samples[index] * samples[index];
  }
  const variance = energy / samples.length - (sum / samples.length) ** 2;
  const lowPower = getMeanPower(
    capture.envelopes.low,
    attackRange.startIndex,
    attackRange.endIndex,
  );
  return variance > 0 ? Math.min(lowPower / (capture.fullScalePower * variance), 1) : 0;
}

/**
 * Returns `measureAttack(capture, impulse)` for one capture, which gives
 * `{ isClipped, lowBandRatio }`. Only these two read samples instead of envelopes, so they are
 * cached: every knock is measured again at each update of the capture.
 */
export function createAttackMeter() {
  const attacksByRange = new Map();

  return function measureAttack(capture, { startIndex, endIndex, peak }) {
    const attackRange = { startIndex, endIndex: Math.min(startIndex + ATTACK_BLOCKS, endIndex) };
    const crestRange = { startIndex, endIndex: peak.index + WINDOW_BLOCKS };
    const key = [startIndex, attackRange.endIndex, crestRange.endIndex].join();
    if (!attacksByRange.has(key)) {
      attacksByRange.set(key, {
        isClipped: isClipped(capture.getSamples(crestRange)),
        lowBandRatio: getLowBandRatio(capture, attackRange),
      });
    }
    return attacksByRange.get(key);
  };
}
