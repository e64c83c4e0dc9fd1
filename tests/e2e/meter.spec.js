import { expect, test } from './fixtures';

async function startMeter(app, { scenarioId, durationMs }) {
  await app.openApp(scenarioId);
  await app.pressControl('Meter');
  await app.pressControl('Start');
  await app.advanceClock(durationMs);
}

const getGauge = (page) => page.getByRole('group', { name: 'Current level' });

test('a run goes from idle through the details to its average', async ({ app, page }) => {
  await app.openApp();
  await app.pressControl('Meter');
  await app.checkScreen('meter-idle');
  await app.pressControl('Start');
  await app.advanceClock(62500);
  await app.checkScreen('meter-running');
  await app.pressControl('Details');
  await app.advanceClock(1000);
  await expect(page.getByText('1:03')).toBeVisible();
  await app.checkScreen('meter-details');
  await app.pressControl('Close details');
  await app.pressControl('Stop');
  await expect(page.getByText('dB(A) average over 1:02')).toBeVisible();
  await app.checkScreen('meter-stopped');
});

test('dragging across the trend reads a value', async ({ app, page }) => {
  await startMeter(app, { scenarioId: 'conversation', durationMs: 40000 });
  const chart = page.getByRole('img', { name: 'Level over the last minute' });
  await chart.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.6, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(chart.getByText(/^\d\d\.\d dB · 2\d s ago$/)).toBeVisible();
  await app.checkScreen('meter-trend-touched');
});

test('the meter starts after Back from a running diagnosis step', async ({ app, page }) => {
  await app.openApp('steady-52');
  await app.openFirstStep();
  await app.pressControl('Start');
  await app.advanceClock(2000);
  await app.pressBack();
  await app.pressControl('Discard diagnosis');
  await app.pressControl('Meter');
  await app.pressControl('Start');
  await app.advanceClock(1500);
  await expect(getGauge(page)).toContainText('52.0');
});

test('an overlay does not end the run, and the background does', async ({ app, page }) => {
  await startMeter(app, { durationMs: 3000 });
  await app.setAppState('inactive');
  await app.advanceClock(3000);
  await app.setAppState('active');
  await app.advanceClock(3000);
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await app.setAppState('background');
  await app.setAppState('active');
  await expect(page.getByText('dB(A) average over 0:08')).toBeVisible();
  await app.checkScreen('meter-interrupted');
});

test('the night limits apply from 22:00', async ({ app, page }) => {
  await app.openApp('steady-52');
  await app.advanceClock(8 * 3600 * 1000);
  await app.pressControl('Meter');
  await app.pressControl('Start');
  await app.advanceClock(1500);
  await expect(page.getByText('Night · Uncalibrated')).toBeVisible();
  await expect(getGauge(page)).toContainText('Moderate');
});

for (const [scenarioId, screenName, expectedText] of [
  ['thin-wall', 'meter-bass', 'Strong bass'],
  ['overload', 'meter-overload', 'Too loud for this microphone'],
  ['silent-room', 'meter-quiet', 'About as quiet as a phone can hear'],
  ['microphone-denied', 'meter-denied', 'Microphone access is off'],
]) {
  test(`the ${scenarioId} scenario shows "${expectedText}"`, async ({ app, page }) => {
    await startMeter(app, { scenarioId, durationMs: 8000 });
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.checkScreen(screenName);
  });
}
