import { expect, test } from './fixtures';

const ENTRY_LABEL = 'Your meter’s reading in dB(A)';

async function openCalibration(app, scenarioId) {
  await app.openApp(scenarioId);
  await app.pressControl('Settings');
  await app.pressControl(/^Calibration/);
}

test('a reading of 55 over a raw 52 dB adds 3 dB to the meter', async ({ app, page }) => {
  await openCalibration(app, 'steady-52');
  await app.checkScreen('calibration-ready');
  await app.pressControl('Start');
  await app.advanceClock(3000);
  await app.checkScreen('calibration-running');
  await app.advanceClock(3000);
  await app.typeText(ENTRY_LABEL, '55');
  await app.pressControl('Calibrate');
  await expect(page.getByText('Calibrated: the offset is +3 dB')).toBeVisible();
  await app.checkScreen('calibration-saved');
  await app.pressControl('Done');
  await app.pressControl('Meter');
  await app.pressControl('Start');
  await app.advanceClock(1500);
  await expect(page.getByRole('group', { name: 'Current level' })).toContainText('55.0');

  await app.pressControl('Settings');
  await app.pressControl('Calibration, +3 dB');
  await app.checkScreen('calibration-applied');
  await app.pressControl('Reset calibration');
  await app.checkScreen('calibration-reset');
  await app.pressControl('Reset');
  await expect(page.getByText('Uncalibrated')).toBeVisible();
});

test('a reading of 70 over a raw 40 dB is refused', async ({ app, page }) => {
  await openCalibration(app, 'steady-40');
  await app.measureStep();
  await app.typeText(ENTRY_LABEL, '70');
  await app.pressControl('Calibrate');
  await expect(page.getByText(/^Reading too far from device level/)).toBeVisible();
  await app.checkScreen('calibration-refused');
  await app.pressControl('Back');
  await app.pressControl('Discard');
  await expect(page.getByText('Uncalibrated')).toBeVisible();
});

for (const [scenarioId, screenName, expectedText] of [
  ['conversation', 'calibration-unsteady', 'The sound was not steady'],
  ['microphone-denied', 'calibration-denied', 'Microphone access is off'],
]) {
  test(`calibrating in the ${scenarioId} scenario explains why not`, async ({ app, page }) => {
    await openCalibration(app, scenarioId);
    await app.measureStep();
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.checkScreen(screenName);
  });
}

test('day and night cannot start at the same hour', async ({ app, page }) => {
  await app.openApp();
  await app.pressControl('Settings');
  await app.pressControl(/^Day and night/);
  await app.checkScreen('settings-hours');
  for (let count = 0; count < 8; count++) await app.pressControl('Night starts later');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await app.checkScreen('settings-hours-equal');
  await app.pressControl('Night starts earlier');
  await app.pressControl('Save');
  await expect(page.getByText('Day from 06:00, night from 05:00')).toBeVisible();
});

test('deleting all data empties the property list', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('Settings');
  await app.checkScreen('settings');
  await app.pressControl('Delete all data');
  await app.checkScreen('settings-delete');
  await app.pressControl('Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
  await app.restartApp();
  await expect(page.getByText('No properties yet')).toBeVisible();
});

test('About shows the version', async ({ app, page }) => {
  await app.openApp();
  await app.pressControl('Settings');
  await app.pressControl(/^About/);
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await app.checkScreen('about');
});
