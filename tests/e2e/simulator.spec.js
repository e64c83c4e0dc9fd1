import { createVerificationFlow } from '../support/verificationFlow';
import { expect, test } from './fixtures';

const STREET_PROPERTY = /^Maison Koenji 302/;
const LONG_CAPTURE_MS = 121000;

async function openWaitingVerification(app, scenarioId = 'demo') {
  await app.openApp(scenarioId);
  await app.pressControl(STREET_PROPERTY);
  await app.pressControl(/^Soundproof curtains, Waiting/);
}

test('the plan follows the budget and the drilling switch', async ({ app, page }) => {
  await app.openApp('demo');
  await createVerificationFlow(app).openSimulator(STREET_PROPERTY);
  await expect(page.getByRole('heading', { name: 'Tape the window gaps' })).toBeVisible();
  await app.checkScreen('simulator');
  await app.pressControl(/^Budget/);
  await app.checkScreen('simulator-budget');
  await app.pressControl('¥200,000');
  await app.pressControl('No drilling');
  await app.pressControl('See inner window');
  await app.checkScreen('countermeasure');
  await app.pressBack();
  await expect(page.getByRole('heading', { name: 'Fit an inner window' })).toBeVisible();
});

test('curtains are ineffective against a bass neighbour', async ({ app, page }) => {
  await app.openApp('demo');
  await createVerificationFlow(app).openSimulator(/^Midori House/);
  await expect(page.getByText('Nothing in this budget will help')).toBeVisible();
  await app.checkScreen('simulator-nothing-affordable');
  const card = page.getByRole('button', { name: /^Soundproof curtains/ });
  await expect(card).toContainText(/Ineffective.*mainly low-frequency.*Source: /);
  await card.click();
  await app.checkScreen('countermeasure-ineffective');
});

test('a room with no weak point recommends no purchase', async ({ app, page }) => {
  await app.openApp('demo');
  await createVerificationFlow(app).openSimulator(/^Park Heights/);
  await expect(page.getByText('Find the leak before you buy')).toBeVisible();
  await app.checkScreen('simulator-no-path');
  await app.pressControl(/^Earplugs/);
  await app.checkScreen('countermeasure-earplugs');
  await app.pressBack();
  await app.pressControl('Map the room');
  await expect(page.getByText('What will you map?')).toBeVisible();
});

test('a silent, unsaved room gets no figure and can still be verified', async ({ app, page }) => {
  await app.openApp('silent-room');
  await app.runDiagnosis(['centre', 'window']);
  await app.pressControl('Open simulator');
  await expect(page.getByText('Nothing to buy for now')).toBeVisible();
  await app.checkScreen('simulator-too-quiet');
  await app.pressControl(/^Solid door/);
  await app.setBehaviour('storage', { writeFailureCount: 1 });
  await app.pressControl('Start verification');
  await expect(page.getByText('Could not save; try again')).toBeVisible();
  await app.checkScreen('countermeasure-unrecorded-save-failed');
  await app.pressControl('Start verification');
  await expect(page.getByText('Measure before you fit it')).toBeVisible();
  await app.checkScreen('verification-no-before');
});

test('an After 6 dB lower is shown beside the prediction and saved', async ({ app, page }) => {
  const flow = createVerificationFlow(app);
  await app.openApp('demo');
  await flow.openSimulator(STREET_PROPERTY);
  await flow.startVerification(/^Gap tape/);
  await expect(page.getByText('Fit it, then measure')).toBeVisible();
  await app.checkScreen('verification-waiting');
  await app.pressControl('Record After');
  await app.checkScreen('verification-ready');
  await app.pressControl('Start');
  await app.advanceClock(6500);
  await app.checkScreen('verification-running');
  await app.advanceClock(4500);
  await expect(page.getByLabel('Actual: −6 dB')).toBeVisible();
  await expect(page.getByLabel('Predicted: −3.5 dB')).toBeVisible();
  await expect(page.getByLabel('Difference: −2.5 dB')).toBeVisible();
  await app.checkScreen('verification-improved');
  await app.pressBack();
  await app.checkScreen('verification-discard');
  await app.pressControl('Cancel');
  await app.pressControl('Save');
  await app.pressControl('Done');
  await app.restartApp();
  await app.pressControl(STREET_PROPERTY);
  await expect(page.getByRole('button', { name: /^Gap tape, −6 dB/ })).toBeVisible();
  await app.checkScreen('verification-list');
});

test('passing cars are inconclusive and get a longer reading', async ({ app, page }) => {
  const flow = createVerificationFlow(app);
  await openWaitingVerification(app, 'passing-traffic');
  await flow.recordReading('Record After');
  await expect(page.getByText('No clear change')).toBeVisible();
  await app.checkScreen('verification-inconclusive');
  await flow.recordReading('Measure longer', LONG_CAPTURE_MS);
  await expect(page.getByText('2 minutes', { exact: true })).toBeVisible();
});

test('a short Before of passing cars asks for a long one', async ({ app, page }) => {
  await openWaitingVerification(app, 'passing-traffic');
  await createVerificationFlow(app).recordReading('Record new Before');
  await expect(page.getByText('The noise here comes and goes')).toBeVisible();
  await app.advanceClock(10000);
  await app.checkScreen('verification-varying');
  await app.pressControl('Record new Before');
  await expect(page.getByRole('radio', { name: '2 minutes' })).toBeChecked();
});

test('the test sound opens from a waiting verification', async ({ app, page }) => {
  await openWaitingVerification(app);
  await app.pressControl(/^Surest with the test sound/);
  await expect(page.getByRole('heading', { name: /test sound/i }).first()).toBeVisible();
  await app.pressBack();
  await expect(page.getByText('Fit it, then measure')).toBeVisible();
});

test('an interrupted reading offers Retry', async ({ app, page }) => {
  await openWaitingVerification(app);
  await createVerificationFlow(app).recordReading('Record After', 2000);
  await app.setAppState('background');
  await app.setAppState('active');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await app.checkScreen('verification-interrupted');
});

test('an overloaded reading is refused', async ({ app, page }) => {
  await openWaitingVerification(app);
  await page.evaluate(() =>
    hushgrade.services.audioSource.queueSource({
      readSamples: (length) => Float32Array.from({ length }, (_, index) => (index & 16 ? 1 : -1)),
    }),
  );
  await createVerificationFlow(app).recordReading('Record After');
  await expect(page.getByText('Too loud for the microphone')).toBeVisible();
  await app.checkScreen('verification-overloaded');
});

test('a denied microphone offers the settings', async ({ app, page }) => {
  await openWaitingVerification(app);
  await page.evaluate(() => hushgrade.services.audioSource.setPermission('denied'));
  await createVerificationFlow(app).recordReading('Record After', 0);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await app.checkScreen('verification-denied');
});

test('a saved verification can be deleted', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl(/^Midori House/);
  await app.pressControl(/^Foam panels/);
  await app.checkScreen('verification-no-change');
  await app.pressControl('Delete verification');
  await app.checkScreen('verification-delete');
  await app.pressControl('Delete');
  await expect(page.getByRole('heading', { name: 'Midori House 2F' })).toBeVisible();
  await expect(page.getByText('Foam panels')).toHaveCount(0);
});
