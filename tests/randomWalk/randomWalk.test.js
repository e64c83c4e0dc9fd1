import { Platform } from 'react-native';

import { createDemoRecords } from '../../dev/demoRecords';
import { runWalk } from './runWalk';

const ACTION_COUNT = 1000;
const SCENARIO_IDS = ['concrete', 'thin-wall', 'street-window', 'talking-agent', 'weak-knock'];

// The two presets take different seeds. WALK_SEED moves both to new ones.
const firstSeed =
  Number(process.env.WALK_SEED ?? 1) + (Platform.OS === 'ios' ? 0 : SCENARIO_IDS.length);

test.each(SCENARIO_IDS.map((scenarioId, index) => ({ scenarioId, seed: firstSeed + index })))(
  `${ACTION_COUNT} random actions with seed $seed in $scenarioId break no invariant`,
  async ({ scenarioId, seed }) => {
    const { writeCount, captureOwnerIds } = await runWalk({
      seed,
      scenarioId,
      actionCount: ACTION_COUNT,
      records: createDemoRecords(),
    });
    // A walk that saved or measured nothing would have checked little.
    expect(writeCount).toBeGreaterThan(0);
    expect(captureOwnerIds.size).toBeGreaterThan(2);
  },
);
