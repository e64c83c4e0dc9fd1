import { getGaugeAngleDeg, layOutGaugeTicks } from './levelGauge';

test.each([
  [-5, -110],
  [60, 0],
  [125, 110],
])('%d dB points to %d degrees', (levelDb, angleDeg) => {
  expect(getGaugeAngleDeg(levelDb)).toBe(angleDeg);
});

test.each([
  ['day', 55],
  ['night', 45],
])('the quiet ticks of the %s end at %d dB', (period, levelDb) => {
  const ticks = layOutGaugeTicks({ width: 300, period });
  expect(ticks.findLast(({ noiseClass }) => noiseClass === 'quiet').levelDb).toBe(levelDb);
});
