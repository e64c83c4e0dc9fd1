import * as v from 'valibot';

import { COUNTERMEASURES, getCountermeasure } from './countermeasures';

const textSchema = v.pipe(v.string(), v.minLength(4));
const yenSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const countermeasureSchema = v.pipe(
  v.strictObject({
    id: v.pipe(v.string(), v.regex(/^[a-z]+(-[a-z]+)*$/)),
    name: textSchema,
    target: v.picklist(['window', 'wall', 'door', 'gap', 'floor', 'ear']),
    wallType: v.optional(v.picklist(['stud', 'masonry'])),
    attenuationByBand: v.pipe(
      v.array(v.pipe(v.number(), v.minValue(-10), v.maxValue(30))),
      v.length(8),
    ),
    costMinYen: yenSchema,
    costMaxYen: yenSchema,
    isCostEstimated: v.boolean(),
    canFitWithoutDrilling: v.boolean(),
    evidence: v.picklist(['measured', 'derived', 'modelled']),
    action: textSchema,
    description: textSchema,
    sourceLabel: textSchema,
    sourceCitation: textSchema,
  }),
  v.check(({ costMinYen, costMaxYen }) => costMinYen < costMaxYen, 'costMinYen >= costMaxYen'),
);

test.each(COUNTERMEASURES)('$id matches the catalog schema', (countermeasure) => {
  expect(v.safeParse(countermeasureSchema, countermeasure).issues).toBeUndefined();
});

test('has at least 12 entries', () => {
  expect(COUNTERMEASURES.length).toBeGreaterThanOrEqual(12);
});

test('has no duplicate id', () => {
  expect(new Set(COUNTERMEASURES.map(({ id }) => id)).size).toBe(COUNTERMEASURES.length);
});

test.each([
  'soundproof-curtains',
  'gap-tape',
  'inner-window',
  'insulation-sheet',
  'anti-vibration-rubber',
  'earplugs',
  'foam-panels',
])('contains %s', (countermeasureId) => {
  expect(getCountermeasure(countermeasureId)).toBeDefined();
});
