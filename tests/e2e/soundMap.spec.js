import { createSoundMapFlow } from '../support/soundMapFlow';
import { expect, test as appTest } from './fixtures';

const CORNER_LEAK = 'High sound at the bottom right corner of the window';

const test = appTest.extend({
  flow: async ({ app, page }, runTest) => {
    async function hasControl(name) {
      await expect(page.getByRole('button', { name: 'Stop' })).toHaveCount(0);
      return page.getByRole('button', { name }).isVisible();
    }
    await runTest(createSoundMapFlow({ ...app, hasControl }));
  },
});

test('a tracked sweep finds the leak, saves it and shows it after a restart', async ({
  app,
  flow,
  page,
}) => {
  await app.openApp('demo');
  await flow.openMap();
  await app.checkScreen('map-surface');
  await app.pressControl('Next');
  await app.checkScreen('map-introduction');
  await app.pressControl('Start mapping');
  await app.checkScreen('map-sweep-ready');
  await flow.runSweep(42000);
  await app.checkScreen('map-sweep-running');
  while (!(await page.getByRole('button', { name: 'Finish here' }).isVisible())) {
    await app.advanceClock(1000);
  }
  await app.checkScreen('map-sweep-near-start');
  await app.advanceClock(18000);
  await expect(page.getByText('Move closer to measure')).toBeVisible();
  await app.checkScreen('map-sweep-pulled-back');
  await app.pressControl('Finish');
  await app.checkScreen('map-confirm');
  await flow.measureSpots();
  await expect(page.getByText(CORNER_LEAK, { exact: true })).toBeVisible();
  await app.checkScreen('map-review-plan');
  await app.advanceClock(5000);
  await app.pressControl('Camera view');
  await app.advanceClock(200);
  await app.checkScreen('map-review-camera');
  await app.pressControl('Save hotspots');
  await expect(page.getByText('Where noise gets in')).toBeVisible();

  await app.restartApp();
  await app.pressControl(/^Park Heights 201/);
  await app.pressControl(/out of 100/);
  await expect(page.getByRole('img', { name: /^Plan of the window with 14 spots/ })).toBeVisible();
  await page.getByText(CORNER_LEAK, { exact: true }).scrollIntoViewIfNeeded();
  await app.checkScreen('map-saved');
});

test('Close returns from the explanation of a denied camera', async ({ app, flow, page }) => {
  await app.openApp('camera-denied');
  await flow.openMap();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await app.checkScreen('map-camera-denied');
  await app.pressControl('Close');
  await expect(page.getByRole('button', { name: 'Open AR map' })).toBeVisible();
});

test('a sweep survives lost tracking, an interruption and a camera error', async ({
  app,
  flow,
  page,
}) => {
  await app.openApp('demo');
  await flow.openMap();
  await flow.startMap({ surface: 'Door' });
  await flow.runSweep(30000);
  await app.setBehaviour('poseSource', { isStalled: true });
  await app.advanceClock(1000);
  await expect(page.getByText('Tracking lost')).toBeVisible();
  await app.checkScreen('map-tracking-lost');

  await app.setBehaviour('poseSource', { isStalled: false });
  await app.advanceClock(3000);
  await app.pressControl('I’m back at the start');
  await app.advanceClock(1000);
  await app.setAppState('background');
  await app.setAppState('active');
  await expect(page.getByText('Measurement interrupted')).toBeVisible();
  await app.checkScreen('map-interrupted');

  await page.evaluate(() => hushgrade.services.cameraSource.emitError());
  await expect(page.getByText('The camera stopped')).toBeVisible();
  await app.checkScreen('map-camera-error');
  await app.pressControl('Close');
  await app.checkScreen('map-discard');
  await app.pressControl('Discard map');
  await expect(page.getByRole('button', { name: 'Open AR map' })).toBeVisible();
});

test('a failed save keeps a map that replaces an earlier one', async ({ app, flow, page }) => {
  await app.openApp('demo');
  await flow.openMap('Maison Koenji 302');
  await flow.mapGrid('Window');
  await app.setBehaviour('storage', { writeFailureCount: 1 });
  await app.pressControl('Replace earlier map');
  await expect(page.getByText('Could not save; try again')).toBeVisible();
  await app.checkScreen('map-save-failed');
  await app.pressControl('Replace earlier map');
  await app.pressControl('Delete the window map');
  await app.checkScreen('map-delete');
});

test('a phone without a gyroscope marks spots through the camera', async ({ app, flow, page }) => {
  await app.openApp('no-gyroscope');
  await flow.openMap();
  await app.checkScreen('map-surface-compass');
  await flow.startMap({ mode: 'Aim' });
  await app.advanceClock(500);
  await app.pressControl('This is the middle');
  for (let spotIndex = 0; spotIndex < 9; spotIndex++) {
    await app.advanceClock(2000);
    await app.pressControl('Mark spot');
  }
  await app.advanceClock(2000);
  await app.checkScreen('map-mark-compass');
  await app.pressControl('Next');
  await app.pressControl('Measure');
  await app.advanceClock(1800);
  await app.checkScreen('map-spot-running');
  await app.advanceClock(2000);
  await flow.measureSpots();
  await expect(page.getByText(CORNER_LEAK, { exact: true })).toBeVisible();
});

test('a phone without a compass marks spots by tapping', async ({ app, flow, page }) => {
  await app.openApp('no-compass');
  await flow.openMap();
  await flow.startMap({ surface: 'Other', mode: 'Tap' });
  for (const [x, y] of [
    [60, 120],
    [180, 120],
    [300, 120],
    [90, 300],
    [270, 300],
  ]) {
    await page.getByTestId('plan-touch-area').click({ position: { x, y }, delay: 80 });
  }
  await expect(page.getByText('Other · 5 spots')).toBeVisible();
  await app.checkScreen('map-mark-tap');
  await app.pressControl('Next');
  await flow.measureSpots();
  await expect(page.getByText('Too quiet to map')).toBeVisible();
  await app.checkScreen('map-too-quiet');
});

test('a thin wall is loud all over', async ({ app, flow, page }) => {
  await app.openApp('thin-wall');
  await app.runDiagnosis(['centre', 'neighbour']);
  await app.pressControl('Open AR map');
  await flow.mapGrid('Wall');
  await expect(page.getByText('Low sound across the whole wall')).toBeVisible();
  await app.checkScreen('map-even');
});
