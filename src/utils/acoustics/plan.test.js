import * as fc from 'fast-check';

import {
  BASS_BANDS,
  createReading,
  diagnosisArbitrary,
  TRAFFIC_BANDS,
} from '../../../tests/support/simulationFixtures';
import { describePlan } from '../wording/plan';
import { createPlan } from './plan';

const quietReading = createReading(35, TRAFFIC_BANDS);
const loudReading = createReading(45, TRAFFIC_BANDS);
const RENTER_OPTIONS = { budgetYen: 30000, isDrillingAllowed: false };
const OWNER_OPTIONS = { budgetYen: 1000000, isDrillingAllowed: true };

const optionsArbitrary = fc.record({
  budgetYen: fc.oneof(fc.nat(20000), fc.nat(800000)),
  isDrillingAllowed: fc.boolean(),
});

function createDiagnosis(readings, wallClass = 'light') {
  const evenReadings = { centre: quietReading, window: quietReading, neighbour: quietReading };
  return { readings: { ...evenReadings, ...readings }, hotspots: [], wallClass };
}

function getStepIds(diagnosis, options) {
  return createPlan(diagnosis, options).steps.map((step) => step.countermeasureId);
}

function assertPlanProperty(assertPlan) {
  fc.assert(
    fc.property(diagnosisArbitrary, optionsArbitrary, (diagnosis, options) =>
      assertPlan(createPlan(diagnosis, options), options),
    ),
  );
}

test('chooses gap tape for a renter with traffic at the window', () => {
  expect(getStepIds(createDiagnosis({ window: loudReading }), RENTER_OPTIONS)).toEqual([
    'gap-tape',
  ]);
});

test('chooses the inner window when the budget and drilling allow it', () => {
  const diagnosis = createDiagnosis({ window: loudReading });
  expect(getStepIds(diagnosis, OWNER_OPTIONS)).toEqual(['inner-window']);
});

test('treats two paths, the louder first', () => {
  const diagnosis = createDiagnosis({
    window: loudReading,
    neighbour: createReading(55, BASS_BANDS),
  });
  expect(getStepIds(diagnosis, OWNER_OPTIONS)).toEqual(['second-wall', 'inner-window']);
});

test('leaves out stud-wall measures for a heavy wall', () => {
  const diagnosis = createDiagnosis({ neighbour: loudReading }, 'heavy');
  expect(getStepIds(diagnosis, OWNER_OPTIONS)).not.toContain('second-wall');
});

test('names the cheapest effective measure when none is affordable', () => {
  const diagnosis = createDiagnosis({ neighbour: createReading(45, BASS_BANDS) });
  expect(describePlan(createPlan(diagnosis, RENTER_OPTIONS), 30000)).toEqual({
    title: 'Nothing in this budget will help',
    detail: expect.stringMatching(/^The cheapest fix that would: .+, with drilling\.$/),
  });
});

test('recommends no purchase when no path stands out', () => {
  expect(createPlan(createDiagnosis({}), OWNER_OPTIONS).emptyCause).toBe('noIntrusionPath');
});

test('asks for the missing centre reading instead of reporting no path', () => {
  const diagnosis = createDiagnosis({ centre: undefined, window: loudReading });
  expect(createPlan(diagnosis, OWNER_OPTIONS).emptyCause).toBe('unrecorded');
});

test('never exceeds budgetYen at the top of the price range', () => {
  assertPlanProperty(({ steps }, { budgetYen }) => {
    const costYen = steps.reduce((sum, step) => sum + step.countermeasure.costMaxYen, 0);
    expect(costYen).toBeLessThanOrEqual(budgetYen);
  });
});

test('has at most one measure per target', () => {
  assertPlanProperty(({ steps }) => {
    expect(new Set(steps.map((step) => step.countermeasure.target)).size).toBe(steps.length);
  });
});

test('contains only effective measures that respect isDrillingAllowed', () => {
  assertPlanProperty(({ steps }, { isDrillingAllowed }) => {
    const invalidSteps = steps.filter(
      (step) =>
        !step.effective || !(isDrillingAllowed || step.countermeasure.canFitWithoutDrilling),
    );
    expect(invalidSteps).toEqual([]);
  });
});

test('has a title and a detail for every plan', () => {
  assertPlanProperty((plan, { budgetYen }) => {
    const text = expect.not.stringMatching(/undefined|NaN|^$/);
    expect(describePlan(plan, budgetYen)).toEqual({ title: text, detail: text });
  });
});
