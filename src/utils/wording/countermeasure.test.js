import * as fc from 'fast-check';

import { diagnosisArbitrary } from '../../../tests/support/simulationFixtures';
import { simulateCountermeasures } from '../acoustics/simulation';
import {
  describeListItem,
  describePredictedChange,
  describeWholeRoomChange,
} from './countermeasure';

test('cautions that a stud-wall figure does not hold for a heavy wall', () => {
  const item = {
    countermeasureId: 'second-wall',
    position: 'neighbour',
    basis: 'ownPath',
    predictedDeltaDb: 7,
    effective: true,
  };
  expect(describeListItem(item, 'heavy').note).toMatch(/^For hollow walls/);
});

test('describes every item of every diagnosis without a missing value', () => {
  fc.assert(
    fc.property(diagnosisArbitrary, (diagnosis) => {
      const texts = simulateCountermeasures(diagnosis).flatMap((item) => [
        describeListItem(item, diagnosis.wallClass),
        describePredictedChange(item),
        describeWholeRoomChange(item),
      ]);
      expect(JSON.stringify(texts)).not.toMatch(/undefined|NaN|Infinity/);
    }),
  );
});
