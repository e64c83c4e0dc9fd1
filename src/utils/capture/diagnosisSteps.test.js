import { rejectOverloadedReading, resolveDisturbance } from './diagnosisSteps';

const DISTURBED_RESULT = {
  laeqDb: 55,
  isDisturbed: true,
  secondLevelsDb: [32, 32, 32, 60, 60, 60, 32, 32, 32, 32],
  undisturbed: { laeqDb: 32, durationSec: 7 },
};

test('a sound from outside stays in the reading', () => {
  expect(resolveDisturbance(DISTURBED_RESULT, { wasInRoom: false })).toMatchObject({
    laeqDb: 55,
    isDisturbed: false,
  });
});

test('a sound in the room is left out of the level and of the 1 s levels', () => {
  expect(resolveDisturbance(DISTURBED_RESULT, { wasInRoom: true })).toMatchObject({
    laeqDb: 32,
    secondLevelsDb: Array(7).fill(32),
  });
});

test('a sound in the room that leaves too little quiet asks for a retry', () => {
  expect(
    resolveDisturbance({ ...DISTURBED_RESULT, undisturbed: null }, { wasInRoom: true }),
  ).toEqual({ errorCode: 'tooDisturbed' });
});

test('a clipped reading is refused', () => {
  expect(rejectOverloadedReading({ laeqDb: 100, isOverloaded: true })).toEqual({
    errorCode: 'overloaded',
  });
});
