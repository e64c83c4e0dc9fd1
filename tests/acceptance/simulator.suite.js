import { screen, within } from '@testing-library/react-native';

import { addSampleDiagnosis } from '../../dev/sampleRecords';
import { STREET_SIDE_ROOM, THIN_WALL_ROOM } from '../../dev/scenarios/rooms';
import { addSampleVerification } from '../../dev/scenarios/verification';
import { createNoiseSource } from '../../dev/signals/noise';
import { updateSettings } from '../../src/utils/store/changes';
import { EMPTY_RECORDS } from '../../src/utils/store/records';
import { createDiagnosisFlow } from '../support/diagnosisFlow';
import { advanceClock, pressControl, renderApp } from '../support/renderApp';
import { createVerificationFlow } from '../support/verificationFlow';

const { runDiagnosis } = createDiagnosisFlow({ pressControl, advanceClock });
const { openSimulator, startVerification, recordReading } = createVerificationFlow({
  pressControl,
  advanceClock,
});

const PROPERTY_LABEL = /^Test flat/;
const createRecords = (room) =>
  addSampleDiagnosis(EMPTY_RECORDS, { id: 'flat', name: 'Test flat', room });
const streetRecords = createRecords(STREET_SIDE_ROOM);
const waitingRecords = addSampleVerification(streetRecords, {
  diagnosisId: 'flat',
  countermeasureId: 'gap-tape',
});

async function openWaitingVerification(records = waitingRecords) {
  const app = await renderApp({ scenarioId: 'street-window', records });
  await pressControl(PROPERTY_LABEL);
  await pressControl(/^Gap tape, Waiting/);
  return app;
}

function queueTraffic(app, levelDb) {
  const source = createNoiseSource({ sampleRateHz: 48000, spectrum: 'traffic', levelDb });
  app.services.audioSource.queueSource(source);
}

describe('simulator', () => {
  test('curtains are ineffective against a bass neighbour, with a reason and a source', async () => {
    await renderApp({ records: createRecords(THIN_WALL_ROOM) });
    await openSimulator(PROPERTY_LABEL);
    const card = within(screen.getByLabelText(/^Soundproof curtains/));
    expect(card.getByText('Ineffective')).toBeOnTheScreen();
    expect(card.getByText(/^Noise is mainly low-frequency/)).toBeOnTheScreen();
    expect(card.getByText(/^Source: /)).toBeOnTheScreen();
  });

  test('earplugs get an explanation instead of a verification', async () => {
    await renderApp({ records: streetRecords });
    await openSimulator(PROPERTY_LABEL);
    await pressControl(/^Earplugs/);
    expect(screen.getByText('There is nothing to measure afterwards')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Start verification')).toBeNull();
  });
});

describe('verification', () => {
  test('an After 6 dB lower is shown beside the prediction and their difference', async () => {
    await renderApp({ scenarioId: 'street-window', records: streetRecords });
    await openSimulator(PROPERTY_LABEL);
    await startVerification(/^Gap tape/);
    await recordReading('Record After');
    expect(screen.getByLabelText('Actual: −6 dB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Predicted: −3.5 dB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Difference: −2.5 dB')).toBeOnTheScreen();
  });

  test('an offset of +6 dB between Before and After shows no change', async () => {
    const app = await openWaitingVerification(
      updateSettings(waitingRecords, { calibrationOffsetDb: 6 }),
    );
    queueTraffic(app, 46);
    await recordReading('Record After');
    expect(screen.getByLabelText('Actual: 0 dB')).toBeOnTheScreen();
    expect(screen.getAllByText('46.0 dB')).toHaveLength(2);
  });

  test('one started from an unsaved result waits on the property after a restart', async () => {
    const app = await renderApp({ scenarioId: 'street-window' });
    await runDiagnosis(['window']);
    await pressControl('Open simulator');
    await startVerification(/^Soundproof curtains/);
    await app.restartApp();
    await pressControl(/^Viewing 1/);
    expect(screen.getByLabelText(/^Soundproof curtains, Waiting for After/)).toBeOnTheScreen();
  });

  test('a new Before replaces the original in storage', async () => {
    const app = await openWaitingVerification();
    queueTraffic(app, 52);
    await recordReading('Record new Before');
    expect(app.getStoredRecords().verifications[0].beforeDb).toBeCloseTo(52, 0);
  });

  test('a failed save keeps the After, and the retry stores it once', async () => {
    const app = await openWaitingVerification();
    await recordReading('Record After');
    app.services.storage.behaviour.writeFailureCount = 1;
    await pressControl('Save');
    expect(screen.getByText('Could not save; try again')).toBeOnTheScreen();
    await pressControl('Save');
    expect(app.getStoredRecords().verifications).toMatchObject([{ actualDeltaDb: 6 }]);
  });

  test('Back during a reading closes the microphone', async () => {
    const app = await openWaitingVerification();
    await recordReading('Record After', 1000);
    await app.pressBack();
    expect(app.services.audioSource.getOpenStreamCount()).toBe(0);
  });

  test('deleting the property leaves no verification', async () => {
    const app = await renderApp({ records: waitingRecords });
    await pressControl(PROPERTY_LABEL);
    await pressControl('Delete property');
    await pressControl('Delete');
    expect(app.getStoredRecords().verifications).toEqual([]);
  });
});
