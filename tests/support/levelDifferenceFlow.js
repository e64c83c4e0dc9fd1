import { createDiagnosisFlow } from './diagnosisFlow';

// Steps through a wall test with a driver's `pressControl` and `advanceClock`, for the Jest tests
// and the browser flows alike.

const SIDE_DURATION_MS = 21000;

export function createLevelDifferenceFlow({ pressControl, advanceClock }) {
  const { openDiagnosis } = createDiagnosisFlow({ pressControl, advanceClock });

  /** Goes from a result to the source side's step. */
  async function startTest(surfaceLabel = 'Wall') {
    await pressControl(/^Run (a wall|another) test/);
    await pressControl(surfaceLabel);
    await pressControl('The sound is playing');
  }

  async function measureSide(label = 'Start', durationMs = SIDE_DURATION_MS) {
    await pressControl(label);
    await advanceClock(durationMs);
  }

  /** Goes from a result to the end of the receiver side. */
  async function runTest(surfaceLabel) {
    await startTest(surfaceLabel);
    await measureSide();
    await measureSide();
  }

  return { openDiagnosis, startTest, measureSide, runTest };
}
