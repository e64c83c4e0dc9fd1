import { screen } from '@testing-library/react-native';

import { createRandom } from '../../dev/signals/random';
import { selectLockOwnerId, selectRecords } from '../../src/utils/store/selectors';
import { advanceClock, renderApp } from '../support/renderApp';
import {
  ACTIONS,
  findControls,
  pickWeighted,
  SETTLE_DURATION_MS,
  waitForPendingWrites,
} from './actions';

const LOGGED_ACTION_COUNT = 15;
const DELETE_LABEL_PATTERN = /^(Delete|Discard)/;

// A map is replaced by the next map of its surface, so only these must stay until deleted.
const DURABLE_COLLECTION_NAMES = [
  'properties',
  'diagnoses',
  'verifications',
  'levelDifferenceTests',
];

const getLockOwnerId = (app) => selectLockOwnerId(app.store.getState());

function getConfirmedIds(app) {
  const records = selectRecords(app.store.getState());
  return DURABLE_COLLECTION_NAMES.flatMap((name) => records[name].map(({ id }) => id));
}

async function assertAppUsable(app) {
  // A dialog disables its controls while its write is pending.
  if (findControls().length === 0) await waitForPendingWrites(app);
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.queryByText(/NaN|Infinity|undefined|\bnull\b/)).toBeNull();
  expect(findControls().length).toBeGreaterThan(0);
  expect(app.services.audioSource.getOpenStreamCount()).toBeLessThanOrEqual(1);
}

// Parsing the stored text also rejects an orphan record.
function assertStorageMatchesScreen(app) {
  expect(app.getStoredRecords()).toEqual(selectRecords(app.store.getState()));
}

async function assertResourcesReleased(app) {
  await advanceClock(SETTLE_DURATION_MS);
  expect(getLockOwnerId(app)).toBeNull();
  expect(app.services.audioSource.getOpenStreamCount()).toBe(0);
  expect(app.services.keepAwake.isActive()).toBe(false);
}

/**
 * Runs `actionCount` seeded random actions on the real app and checks its invariants after each.
 * Returns what the walk reached: `{ writeCount, captureOwnerIds }`.
 */
export async function runWalk({ seed, actionCount, scenarioId, records }) {
  const random = createRandom(seed);
  const app = await renderApp({ scenarioId, records });
  const captureOwnerIds = new Set();
  const actionLog = [];
  let confirmedIds = getConfirmedIds(app);
  let checkedWriteCount = 0;
  let lastDeleteTimeMs = -Infinity;

  async function runNextAction() {
    const { clock, storage } = app.services;
    const startTimeMs = clock.now();
    const lockOwnerId = getLockOwnerId(app);
    const action = pickWeighted(random, ACTIONS, ({ weight, capturingWeight = weight }) =>
      lockOwnerId ? capturingWeight : weight,
    );
    actionLog.push(action.name);
    const label = await action.run({ app, random });
    if (label) actionLog[actionLog.length - 1] += ` "${label}"`;
    if (DELETE_LABEL_PATTERN.test(label)) lastDeleteTimeMs = clock.now();
    if (lockOwnerId) captureOwnerIds.add(lockOwnerId);

    await assertAppUsable(app);
    if (action.name === 'background' && lockOwnerId) await assertResourcesReleased(app);
    if (screen.queryByLabelText('New diagnosis')) expect(getLockOwnerId(app)).toBeNull();
    if (action.name === 'restart' || storage.getWriteCount() !== checkedWriteCount)
      assertStorageMatchesScreen(app);
    checkedWriteCount = storage.getWriteCount();

    const nextConfirmedIds = getConfirmedIds(app);
    const isDeletePossible = startTimeMs - lastDeleteTimeMs < SETTLE_DURATION_MS;
    if (!isDeletePossible) expect(nextConfirmedIds).toEqual(expect.arrayContaining(confirmedIds));
    confirmedIds = nextConfirmedIds;
  }

  for (let actionIndex = 0; actionIndex < actionCount; actionIndex++) {
    await runNextAction().catch((error) => {
      const recentActions = actionLog.slice(-LOGGED_ACTION_COUNT).join(', ');
      error.message = `seed ${seed}, action ${actionIndex}, after ${recentActions}\n${error.message}`;
      throw error;
    });
  }
  return { writeCount: app.services.storage.getWriteCount(), captureOwnerIds };
}
