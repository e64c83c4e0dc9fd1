import { classifyWall, isKnockNearRoomEcho } from './wallClass';

test.each([
  [59, 0.51, 'heavy'],
  [59, 0.5, 'standard'],
  [60, 0.9, 'standard'],
  [119, 0.9, 'standard'],
  [120, 0.9, 'light'],
])('a decay of %i ms with a low-band ratio of %f is %s', (decayMs, lowBandRatio, expected) => {
  expect(classifyWall({ valid: true, decayMs, lowBandRatio })).toBe(expected);
});

test.each([null, undefined, { valid: false, decayMs: 20, lowBandRatio: 0.9 }])(
  'the knock %j is unmeasured',
  (knock) => {
    expect(classifyWall(knock)).toBe('unmeasured');
  },
);

test.each([
  [200, 0.6, true],
  [130, 0.5, true],
  [130, 1.2, false],
  [300, 0.3, false],
  [100, 0.3, false],
  [200, null, false],
])('a knock of %i ms at an RT60 of %s s is near the echo: %s', (decayMs, rt60Sec, expected) => {
  const knock = { valid: true, decayMs, lowBandRatio: 0.8 };
  expect(isKnockNearRoomEcho({ knock, rt60Sec })).toBe(expected);
});
