import { createDiagnosisFlow } from './diagnosisFlow';

// Steps through the sound map with a driver's `pressControl`, `advanceClock` and `hasControl`,
// so that the Jest tests and the browser flows share one script.

const LONGEST_USUAL_HOLD_MS = 8000;

export function createSoundMapFlow({ pressControl, advanceClock, hasControl }) {
  const { openDiagnosis } = createDiagnosisFlow({ pressControl, advanceClock });

  /** Goes from Properties to the map of the saved diagnosis of `propertyName`. */
  async function openMap(propertyName = 'Park Heights 201') {
    await openDiagnosis(new RegExp(`^${propertyName}`));
    await pressControl('Open AR map');
  }

  async function startMap({ surface = 'Window', mode = 'Sweep' } = {}) {
    await pressControl(surface);
    await pressControl(mode);
    await pressControl('Next');
    await pressControl('Start mapping');
  }

  /** Lets the scripted user walk to the first corner, then sweeps for `durationMs`. */
  async function runSweep(durationMs) {
    await advanceClock(2000);
    await pressControl('Start here');
    await advanceClock(durationMs);
  }

  /** Measures every spot that the map asks for. */
  async function measureSpots() {
    while (await hasControl('Measure')) {
      await pressControl('Measure');
      await advanceClock(LONGEST_USUAL_HOLD_MS);
    }
  }

  /** Goes from the choice of surface to the review, by the quickest mode. */
  async function mapGrid(surface) {
    await startMap({ surface, mode: 'Tap' });
    await pressControl('Mark a grid of 9');
    await pressControl('Next');
    await measureSpots();
  }

  return { openMap, startMap, runSweep, measureSpots, mapGrid };
}
