import * as fc from 'fast-check';

import { addSampleDiagnosis } from '../../../dev/sampleRecords';
import { CONCRETE_ROOM, STREET_SIDE_ROOM, THIN_WALL_ROOM } from '../../../dev/scenarios/rooms';
import { buildDiagnosisViews } from '../store/diagnosisViews';
import { EMPTY_RECORDS } from '../store/records';
import { getAgentQuestions } from './agentQuestions';
import { buildComparison } from './comparison';
import { describeScoreRange, getHeadline, getSummaryTags } from './diagnosis';
import { describeMeasuredLevel } from './diagnosisSteps';
import { getEvidence } from './evidence';

function createDiagnosis(room, name = 'Flat', options = {}) {
  return buildDiagnosisViews(
    addSampleDiagnosis(EMPTY_RECORDS, { id: name, name, room, ...options }),
  )[0];
}

function replaceLevel(room, position, levelDb) {
  return { ...room, positions: { ...room.positions, [position]: { levelDb, spectrum: 'room' } } };
}

function removeWindowReading({ readings, ...diagnosis }) {
  return { ...diagnosis, readings: { centre: readings.centre, neighbour: readings.neighbour } };
}

function addWallTest(diagnosis, differenceDb, isLowerBound = false) {
  const bandDifferences = [500, 1000, 2000].map((centreHz, index) => ({
    centreHz,
    differenceDb: differenceDb + 5 * index,
    isLowerBound,
  }));
  return { ...diagnosis, levelDifferenceTests: [{ surface: 'wall', bandDifferences }] };
}

describe('result', () => {
  test.each([
    [CONCRETE_ROOM, 'Solid wall, and no clear weak point'],
    [STREET_SIDE_ROOM, 'Solid wall, but noise gets in at the window'],
    [THIN_WALL_ROOM, 'Thin wall, and noise gets in through it'],
  ])('room %# has the headline of its findings', (room, expectedHeadline) => {
    expect(getHeadline(createDiagnosis(room))).toBe(expectedHeadline);
  });

  test('the headline follows a wall test that contradicts the grade', () => {
    expect(getHeadline(addWallTest(createDiagnosis(CONCRETE_ROOM), 25))).toBe(
      'The wall test found a thin wall',
    );
  });

  test('a skipped window is never called free of weak points', () => {
    const diagnosis = removeWindowReading(createDiagnosis(CONCRETE_ROOM));
    expect(getHeadline(diagnosis)).toBe('Solid wall, but the window is untested');
    expect(getSummaryTags(diagnosis)).toContain('Window unmeasured');
  });

  test('a knock that may have measured the echo does not declare a thin wall', () => {
    const { knock, wallClass, rt60Sec } = createDiagnosis(THIN_WALL_ROOM);
    expect(getHeadline({ ...createDiagnosis(CONCRETE_ROOM), knock, wallClass, rt60Sec })).toBe(
      'The wall may be thin',
    );
  });

  test.each([
    ['centre', 38, 'About as loud as a quiet office'],
    ['window', 46, '8 dB louder than the centre'],
    ['window', 39.9, 'About the same as the centre'],
    ['door', 35, 'Quieter than the centre'],
  ])('a reading at the %s of a raw %d dB is "%s"', (stepId, laeqDb, expectedLabel) => {
    const readings = { centre: { laeqDb: 38 } };
    const { label } = describeMeasuredLevel({ stepId, laeqDb, readings, calibrationOffsetDb: 10 });
    expect(label.replace(/\s/g, ' ')).toBe(expectedLabel);
  });

  test('a quiet neighbour leaves the grade resting on the knock and the clap', () => {
    expect(getEvidence(createDiagnosis(CONCRETE_ROOM)).message).toMatch(
      'rests on the knock and the clap',
    );
  });

  test('a loud centre is named as lifting the score', () => {
    expect(getEvidence(createDiagnosis(replaceLevel(CONCRETE_ROOM, 'centre', 45))).message).toMatch(
      'lifts the score',
    );
  });

  test('an unmeasured knock gives the range of the score', () => {
    expect(describeScoreRange(createDiagnosis({ ...CONCRETE_ROOM, knock: null }))).toMatch(
      'from 62 to 85',
    );
  });

  test('the first question for the agent is about the weak point', () => {
    expect(getAgentQuestions(createDiagnosis(STREET_SIDE_ROOM))[0]).toMatch('inner window');
  });
});

describe('comparison', () => {
  const concrete = createDiagnosis(CONCRETE_ROOM, 'Concrete');
  const thin = createDiagnosis(THIN_WALL_ROOM, 'Thin');
  const compareDiagnoses = (...diagnoses) => buildComparison(diagnoses, { calibrationOffsetDb: 0 });
  const getBestFlags = ({ rows }, rowLabel) =>
    rows.find(({ label }) => label === rowLabel).cells.map(({ isBest }) => isBest);

  test('the verdict names the leader and its main reason', () => {
    expect(compareDiagnoses(thin, concrete).verdict).toBe(
      'Concrete leads by 41 points, mainly because its wall is heavier.',
    );
  });

  test('scores under 5 points apart are close', () => {
    const similar = createDiagnosis(replaceLevel(CONCRETE_ROOM, 'neighbour', 37), 'Similar');
    expect(compareDiagnoses(concrete, similar).verdict).toMatch('Concrete and Similar are close');
  });

  test('a lead that an unmeasured step could overturn is qualified', () => {
    const withoutKnock = createDiagnosis({ ...CONCRETE_ROOM, knock: null }, 'Unknocked');
    expect(compareDiagnoses(concrete, withoutKnock).verdict).toMatch(
      'unmeasured steps could change that',
    );
  });

  test('a better wall test outweighs a higher score', () => {
    expect(compareDiagnoses(addWallTest(concrete, 30), addWallTest(thin, 50)).verdict).toMatch(
      'Thin did better in the wall test',
    );
  });

  test('tied values are all best', () => {
    expect(
      getBestFlags(compareDiagnoses(concrete, thin, createDiagnosis(STREET_SIDE_ROOM)), 'Wall'),
    ).toEqual([true, false, true]);
  });

  test('an unmeasured value never wins', () => {
    const withoutKnock = createDiagnosis({ ...CONCRETE_ROOM, knock: null });
    expect(getBestFlags(compareDiagnoses(withoutKnock, thin, concrete), 'Wall')).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('a skipped window never wins the weak point row', () => {
    expect(
      getBestFlags(compareDiagnoses(removeWindowReading(concrete), thin), 'Weak point'),
    ).toEqual([false, false]);
  });

  test('a lower bound does not lose to a higher measured wall test', () => {
    expect(
      getBestFlags(
        compareDiagnoses(addWallTest(concrete, 40, true), addWallTest(thin, 45)),
        'Wall test',
      ),
    ).toEqual([false, false]);
  });

  test('one room saved under two calibrations shows no difference', () => {
    const recalibrated = createDiagnosis(CONCRETE_ROOM, 'Again', { calibrationOffsetDb: 6 });
    const { rows } = buildComparison([concrete, recalibrated], { calibrationOffsetDb: 6 });
    expect(rows.map(({ cells }) => cells[1])).toEqual(rows.map(({ cells }) => cells[0]));
  });

  test('no calibration changes the verdict or a best value', () => {
    const levelArbitrary = fc.integer({ min: 250, max: 600 }).map((tenthsDb) => tenthsDb / 10);
    const offsetArbitrary = fc.integer({ min: -200, max: 200 }).map((tenthsDb) => tenthsDb / 10);
    const getOutcome = (levelDb, calibrationOffsetDb) => {
      const other = createDiagnosis(replaceLevel(CONCRETE_ROOM, 'neighbour', levelDb), 'Other', {
        calibrationOffsetDb,
      });
      const { verdict, rows } = buildComparison([concrete, other], { calibrationOffsetDb });
      return [verdict, rows.map(({ cells }) => cells.map(({ isBest }) => isBest))];
    };
    fc.assert(
      fc.property(levelArbitrary, offsetArbitrary, (levelDb, offsetDb) => {
        expect(getOutcome(levelDb, offsetDb)).toEqual(getOutcome(levelDb, 0));
      }),
    );
  });

  test('two diagnoses of one property are told apart by date', () => {
    const later = createDiagnosis(THIN_WALL_ROOM, 'Concrete', {
      createdAt: '2027-02-10T12:00:00.000Z',
    });
    expect(compareDiagnoses(concrete, later).columns[1].name).toMatch(/^Concrete \(1\d Feb 2027/);
  });
});
