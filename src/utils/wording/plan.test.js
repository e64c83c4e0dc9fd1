import { listPlanBadges } from './plan';

const INNER_WINDOW = { countermeasureId: 'inner-window', effective: true };

test.each([
  [30000, false, ['Over budget', 'Needs drilling']],
  [100000, true, ['May be over budget']],
  [200000, true, []],
])(
  'a budget of %i with drilling %s gives the badges %j',
  (budgetYen, isDrillingAllowed, labels) => {
    const badges = listPlanBadges(INNER_WINDOW, { steps: [] }, { budgetYen, isDrillingAllowed });
    expect(badges.map(({ label }) => label)).toEqual(labels);
  },
);
