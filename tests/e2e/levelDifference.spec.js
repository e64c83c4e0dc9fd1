import { createLevelDifferenceFlow } from '../support/levelDifferenceFlow';
import { expect, test } from './fixtures';

async function openResult(app, scenarioId, namePattern = /^Midori House/) {
  const flow = createLevelDifferenceFlow(app);
  await app.openApp(scenarioId);
  await flow.openDiagnosis(namePattern);
  return flow;
}

async function openTestSound(app) {
  await app.openApp();
  await app.pressControl('Settings');
  await app.pressControl(/^Play test sound/);
}

test('a thin wall is measured and saved', async ({ app, page }) => {
  const { measureSide } = await openResult(app, 'wall-test-thin');
  await app.pressControl(/^Run a wall test/);
  await app.checkScreen('wall-test-setup');
  await app.pressControl('The sound is playing');
  await app.checkScreen('wall-test-source-ready');
  await measureSide('Start', 8000);
  await app.checkScreen('wall-test-source-running');
  await app.advanceClock(13000);
  await app.checkScreen('wall-test-receiver-ready');
  await measureSide();
  await expect(page.getByText(/the neighbour’s television word for word/)).toBeVisible();
  await app.checkScreen('wall-test-result-thin');
  await app.pressControl('Save test');
  await expect(page.getByRole('button', { name: /^Wall · D-25/ })).toBeVisible();
});

test('a concrete wall changes the opening sentence of a poor grade', async ({ app, page }) => {
  const { runTest } = await openResult(app, 'wall-test-concrete');
  await runTest();
  await app.checkScreen('wall-test-result-concrete');
  await app.pressControl('Save test');
  await expect(page.getByText('The wall test found a solid wall')).toBeVisible();
});

test('silence is confirmed before it becomes a lower bound', async ({ app, page }) => {
  const { runTest } = await openResult(app, 'wall-test-silent');
  await runTest();
  await app.checkScreen('wall-test-silence');
  await app.pressControl('It is still playing');
  await expect(page.getByText(/^At least D-\d+$/)).toBeVisible();
  await app.checkScreen('wall-test-result-bound');
  await app.pressControl('Close');
  await app.checkScreen('wall-test-discard');
  await app.pressControl('Discard');
  await expect(page.getByRole('button', { name: /^Run a wall test/ })).toBeVisible();
});

test('a missing, weak or clipped signal is reported at once', async ({ app, page }) => {
  const { startTest, measureSide } = await openResult(app, 'wall-test-faults');
  await startTest('Door');
  await measureSide('Start', 3500);
  await expect(page.getByText('The test sound was not heard')).toBeVisible();
  await app.checkScreen('wall-test-no-signal');
  await measureSide('Retry', 3500);
  await expect(page.getByText('The test sound is too weak')).toBeVisible();
  await measureSide('Retry', 3500);
  await expect(page.getByText('Too loud for this microphone')).toBeVisible();
});

test('an interrupted side is retried', async ({ app, page }) => {
  const { startTest, measureSide } = await openResult(app, 'wall-test-thin');
  await startTest('Window');
  await measureSide();
  await measureSide('Start', 4000);
  await app.setAppState('background');
  await app.setAppState('active');
  await expect(page.getByText('Measurement interrupted')).toBeVisible();
  await app.checkScreen('wall-test-interrupted');
  await measureSide('Retry');
  await expect(page.getByText('D-25').first()).toBeVisible();
});

test('a denied microphone is explained', async ({ app, page }) => {
  const { startTest } = await openResult(app, 'wall-test-thin');
  await page.evaluate(() => {
    const { audioSource } = hushgrade.services;
    audioSource.getPermission = audioSource.requestPermission = async () => 'denied';
  });
  await startTest();
  await app.pressControl('Start');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await app.checkScreen('wall-test-denied');
});

test('a saved test opens and is deleted', async ({ app, page }) => {
  await openResult(app, 'demo', /^Maison Koenji/);
  await page.getByRole('button', { name: /^Run another test/ }).scrollIntoViewIfNeeded();
  await app.checkScreen('wall-test-section');
  await app.pressControl(/^Window · D-/);
  await app.checkScreen('wall-test-saved');
  await app.pressControl('Delete test');
  await app.pressControl('Delete');
  await expect(page.getByRole('button', { name: /^Wall · D-50/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Window · D-/ })).toHaveCount(0);
});

test('a low lower bound is not called poor', async ({ app, page }) => {
  await openResult(app, 'demo', /^グランドメゾン/);
  await app.pressControl(/^Door · At least/);
  await expect(page.getByText('Too little sound got through to rate this door')).toBeVisible();
  await app.checkScreen('wall-test-inconclusive');
});

test('the test sound plays for ten minutes', async ({ app, page }) => {
  await openTestSound(app);
  await app.checkScreen('test-sound-ready');
  await app.pressControl('Play test sound');
  await app.advanceClock(78000);
  await expect(page.getByText('8:42')).toBeVisible();
  await app.checkScreen('test-sound-playing');
  await app.advanceClock(522000);
  await expect(page.getByText('Stopped after ten minutes')).toBeVisible();
  await app.checkScreen('test-sound-stopped');
});
