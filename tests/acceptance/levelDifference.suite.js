import { screen } from '@testing-library/react-native';

import { createNoiseSource } from '../../dev/signals/noise';
import { createDiagnosisFlow } from '../support/diagnosisFlow';
import { createLevelDifferenceFlow } from '../support/levelDifferenceFlow';
import { advanceClock, pressControl, renderApp, runAction } from '../support/renderApp';

const { openDiagnosis, startTest, measureSide, runTest } = createLevelDifferenceFlow({
  pressControl,
  advanceClock,
});

async function openResult(scenarioId, namePattern = /^Midori House/) {
  const app = await renderApp({ scenarioId });
  await openDiagnosis(namePattern);
  return app;
}

function getStoredSurfaces(app, diagnosisId) {
  return app
    .getStoredRecords()
    .levelDifferenceTests.filter((test) => test.diagnosisId === diagnosisId)
    .map((test) => test.surface);
}

describe('wall test', () => {
  test('a thin wall is rated after an interrupted side is retried', async () => {
    const app = await openResult('wall-test-thin');
    await startTest();
    await measureSide();
    await measureSide('Start', 1000);
    await app.setAppState('background');
    await app.setAppState('active');
    await measureSide('Retry');
    expect(screen.getByText(/follow the neighbour’s television word for word/)).toBeOnTheScreen();
  });

  test('Back from an interrupted source side clears the interruption', async () => {
    const app = await openResult('wall-test-thin');
    await startTest();
    await measureSide('Start', 500);
    await app.setAppState('background');
    await app.setAppState('active');
    await app.pressBack();
    await pressControl('The sound is playing');
    expect(screen.queryByText('Measurement interrupted')).toBeNull();
  });

  test('a concrete wall changes the opening sentence of a poor grade', async () => {
    await openResult('wall-test-concrete');
    await runTest();
    await pressControl('Save test');
    expect(screen.getByText('The wall test found a solid wall')).toBeOnTheScreen();
  });

  test('a failed save keeps the test, and the retry stores it once', async () => {
    const app = await openResult('wall-test-thin');
    await runTest('Door');
    app.services.storage.behaviour.writeFailureCount = 1;
    await pressControl('Save test');
    expect(screen.getByText('Could not save; try again')).toBeOnTheScreen();
    await pressControl('Save test');
    expect(getStoredSurfaces(app, 'demo-midori')).toEqual(['door']);
  });

  test('a test on an unsaved diagnosis is stored with that diagnosis', async () => {
    const app = await renderApp();
    await createDiagnosisFlow({ pressControl, advanceClock }).runDiagnosis(['centre']);
    await runTest();
    await pressControl('Add to diagnosis');
    await pressControl('Save');
    const [{ id }] = app.getStoredRecords().diagnoses;
    expect(getStoredSurfaces(app, id)).toEqual(['wall']);
  });

  test('a sound that had stopped gives no result', async () => {
    const app = await openResult('wall-test-thin');
    await startTest();
    await measureSide();
    app.services.audioSource.queueSource(createNoiseSource({ sampleRateHz: 48000, levelDb: 30 }));
    await measureSide();
    await pressControl('It had stopped');
    expect(screen.getByText('The test sound stopped')).toBeOnTheScreen();
  });

  test('a missing signal is reported within four seconds', async () => {
    await openResult('wall-test-faults');
    await startTest();
    await measureSide('Start', 4000);
    expect(screen.getByText('The test sound was not heard')).toBeOnTheScreen();
  });

  test('a saved test is deleted on its own', async () => {
    const app = await openResult('demo', /^Maison Koenji/);
    await pressControl(/^Window · D-/);
    await pressControl('Delete test');
    await pressControl('Delete');
    expect(getStoredSurfaces(app, 'demo-koenji')).toEqual(['wall']);
  });
});

describe('test sound', () => {
  async function playTestSound() {
    const app = await renderApp();
    await pressControl('Settings');
    await pressControl(/^Play test sound/);
    await pressControl('Play test sound');
    return app;
  }

  test('plays and keeps the screen awake for just under ten minutes', async () => {
    const { services } = await playTestSound();
    await advanceClock(599000);
    expect([services.audioPlayer.isPlaying(), services.keepAwake.isActive()]).toEqual([true, true]);
  });

  test.each([
    ['after ten minutes', () => advanceClock(600000)],
    ['on leaving the screen', (app) => app.pressBack()],
    ['in the background', (app) => app.setAppState('background')],
    ['after a failure', (app) => runAction(() => app.services.audioPlayer.reportStatus('failed'))],
  ])('stops and lets the screen sleep %s', async (_, endPlayback) => {
    const app = await playTestSound();
    await endPlayback(app);
    const { audioPlayer, keepAwake } = app.services;
    expect([audioPlayer.isPlaying(), keepAwake.isActive()]).toEqual([false, false]);
  });

  test('reports a pause by the system', async () => {
    const { services } = await playTestSound();
    await runAction(() => services.audioPlayer.reportStatus('paused'));
    expect(screen.getByText('Paused by a call or another app')).toBeOnTheScreen();
  });

  test('is shared as a WAV file', async () => {
    const { services } = await playTestSound();
    await pressControl('Send the sound file');
    expect(services.fileSharing.sharedFiles).toMatchObject([{ mimeType: 'audio/wav' }]);
  });
});
