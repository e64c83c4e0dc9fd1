import { classifyReverb } from './reverbClass';

test.each([
  [null, 'unmeasured'],
  [0.299, 'dead'],
  [0.3, 'normal'],
  [0.7, 'normal'],
  [0.701, 'live'],
])('an RT60 of %s s is %s', (rt60Sec, expected) => {
  expect(classifyReverb(rt60Sec)).toBe(expected);
});
