import { createDiagnosisFlow } from './diagnosisFlow';

// Steps through the simulator and a verification with a driver's `pressControl` and
// `advanceClock`, so that the Jest tests and the browser flows share one script.

const STANDARD_CAPTURE_MS = 11000;

export function createVerificationFlow({ pressControl, advanceClock }) {
  const { openDiagnosis } = createDiagnosisFlow({ pressControl, advanceClock });

  async function openSimulator(propertyLabel) {
    await openDiagnosis(propertyLabel);
    await pressControl('Open simulator');
  }

  async function startVerification(countermeasureLabel) {
    await pressControl(countermeasureLabel);
    await pressControl('Start verification');
  }

  async function recordReading(label, captureMs = STANDARD_CAPTURE_MS) {
    await pressControl(label);
    await pressControl('Start');
    await advanceClock(captureMs);
  }

  return { openSimulator, startVerification, recordReading };
}
