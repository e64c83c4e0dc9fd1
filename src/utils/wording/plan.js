import { getCountermeasure } from '../acoustics/countermeasures';
import { formatCostRange, formatYen } from './countermeasure';
import { formatDb, formatList } from './format';
import { POSITION_NOUNS } from './locations';

const EMPTY_PLANS = {
  unrecorded: {
    title: 'Measure first, then buy',
    detail: 'The plan needs a reading that was skipped. Add it from the diagnosis result.',
  },
  microphoneFloor: {
    title: 'Nothing to buy for now',
    detail: 'The room was too quiet for a phone to measure. Try again when you can hear the noise.',
  },
  noIntrusionPath: {
    title: 'Find the leak before you buy',
    detail: 'No window, wall or door stood out. Measure or map the room while the noise is there.',
  },
};

const FREE_STEPS_BY_POSITION = {
  window: [
    'Move the bed or desk away from the window.',
    'Lock the window: the catch pulls it against its seal.',
  ],
  neighbour: [
    'Move the bed to the wall furthest from the neighbour.',
    'Stand a full wardrobe or bookcase against the shared wall.',
  ],
  door: ['Lay a rolled towel along the bottom of the door at night.'],
};

const GENERAL_FREE_STEPS = [
  'Run a fan at night. A steady sound makes sudden ones stand out less.',
  'Note when the noise happens and show your landlord or building manager.',
];

function getAction({ countermeasure, position }) {
  return countermeasure.target === 'gap'
    ? `Tape the ${POSITION_NOUNS[position]} gaps`
    : countermeasure.action;
}

function lowerFirstLetter(text) {
  return text[0].toLowerCase() + text.slice(1);
}

function describeCheapestStep(step) {
  if (!step) return 'Nothing on this list cuts this noise enough to notice. Earplugs do most.';
  const { name, canFitWithoutDrilling } = step.countermeasure;
  const fitting = canFitWithoutDrilling ? '' : ', with drilling';
  return `The cheapest fix that would: ${name.toLowerCase()}, ${formatCostRange(step.countermeasure)}${fitting}.`;
}

export function formatPlanCaption({ budgetYen, isDrillingAllowed }) {
  return `Best plan for ${formatYen(budgetYen)}${isDrillingAllowed ? '' : ', no drilling'}`;
}

/** Returns the `title` and `detail` of a plan from `createPlan`. */
export function describePlan(plan, budgetYen) {
  if (plan.emptyCause === 'nothingAffordable') {
    return {
      title: 'Nothing in this budget will help',
      detail: describeCheapestStep(plan.cheapestStep),
    };
  }
  if (plan.emptyCause) return EMPTY_PLANS[plan.emptyCause];

  const [firstAction, ...otherActions] = plan.steps.map(getAction);
  const drops = plan.steps.map(
    ({ predictedDeltaDb, position }) =>
      `${formatDb(predictedDeltaDb)} less at the ${POSITION_NOUNS[position]}`,
  );
  const remainder = plan.costMaxYen < budgetYen ? '; keep the rest' : '';
  return {
    title: formatList([firstAction, ...otherActions.map(lowerFirstLetter)]),
    detail: `About ${formatList(drops)}.\nCosts ${formatCostRange(plan)}${remainder}.`,
  };
}

/** Returns `{ label, isPlanned }` badges: that `item` is in `plan`, or which `options` exclude it. */
export function listPlanBadges(item, plan, { budgetYen, isDrillingAllowed }) {
  if (!item.effective) return [];
  if (plan.steps.some((step) => step.countermeasureId === item.countermeasureId)) {
    return [{ label: 'In your plan', isPlanned: true }];
  }
  const { costMinYen, costMaxYen, canFitWithoutDrilling } = getCountermeasure(
    item.countermeasureId,
  );
  return [
    costMaxYen > budgetYen && (costMinYen > budgetYen ? 'Over budget' : 'May be over budget'),
    !isDrillingAllowed && !canFitWithoutDrilling && 'Needs drilling',
  ]
    .filter(Boolean)
    .map((label) => ({ label, isPlanned: false }));
}

/** Returns steps that cost nothing. They carry no figure, because none was ever measured. */
export function listFreeSteps(intrusionPaths) {
  return [
    ...intrusionPaths.flatMap(({ position }) => FREE_STEPS_BY_POSITION[position]),
    ...(intrusionPaths.length === 0 ? ['Move the bed away from windows and shared walls.'] : []),
    ...GENERAL_FREE_STEPS,
  ];
}
