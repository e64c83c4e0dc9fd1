// Steps through a diagnosis with a driver's `pressControl` and `advanceClock`, so that the Jest
// tests and the browser flows share one script.

const LONGEST_STEP_MS = 11000;
const STEP_IDS = ['centre', 'window', 'neighbour', 'knock', 'clap', 'door'];

export function createDiagnosisFlow({ pressControl, advanceClock }) {
  async function openFirstStep() {
    await pressControl('New diagnosis');
    await pressControl('Next');
    await pressControl('I’m ready');
  }

  async function measureStep(label = 'Start') {
    await pressControl(label);
    await advanceClock(LONGEST_STEP_MS);
  }

  async function skipSteps(stepCount) {
    for (let index = 0; index < stepCount; index++) await pressControl('Skip');
  }

  /** Goes from Properties to the unsaved result, measuring `measuredStepIds` and skipping the rest. */
  async function runDiagnosis(measuredStepIds = STEP_IDS.slice(0, -1)) {
    await openFirstStep();
    for (const stepId of STEP_IDS) {
      if (measuredStepIds.includes(stepId)) {
        await measureStep();
        await pressControl(stepId === 'door' ? 'See result' : 'Next');
      } else {
        await skipSteps(1);
      }
    }
  }

  /** Goes from Properties to the saved result of the property with `propertyLabel`. */
  async function openDiagnosis(propertyLabel) {
    await pressControl(propertyLabel);
    await pressControl(/out of 100/);
  }

  return { openDiagnosis, openFirstStep, measureStep, skipSteps, runDiagnosis };
}
