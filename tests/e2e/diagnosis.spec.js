import { expect, test } from './fixtures';

test('a fresh install shows the empty state', async ({ app, page }) => {
  await app.openApp();
  await expect(page.getByText('No properties yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New diagnosis' })).toBeVisible();
  await app.checkScreen('properties-empty');
});

test('a full diagnosis saves a property with its grade', async ({ app, page }) => {
  await app.openApp('street-window');
  await app.pressControl('New diagnosis');
  await app.typeText('Property name', 'Maison Koenji 302');
  await app.checkScreen('diagnosis-setup');
  await app.pressControl('Next');
  await expect(page.getByText('Before you start')).toBeVisible();
  await app.checkScreen('diagnosis-prepare');
  await app.pressControl('I’m ready');
  for (const stepId of ['centre', 'window', 'neighbour', 'knock', 'clap']) {
    await app.checkScreen(`step-${stepId}-ready`);
    await app.pressControl('Start');
    await app.advanceClock({ knock: 3000, clap: 1700 }[stepId] ?? 6500);
    await app.checkScreen(`step-${stepId}-running`);
    await app.advanceClock(5000);
    await app.checkScreen(`step-${stepId}-measured`);
    await app.pressControl('Next');
  }
  await app.checkScreen('step-door-ready');
  await app.pressControl('Skip');
  await expect(page.getByText('Solid wall, but noise gets in at the window')).toBeVisible();
  await app.checkScreen('result-unsaved');
  await app.pressControl('Save');
  await expect(
    page.getByRole('button', { name: /Maison Koenji 302.*grade A, 8\d out of 100/ }),
  ).toBeVisible();
  await app.checkScreen('properties-saved');
});

test('two weak knocks leave the wall unmeasured', async ({ app, page }) => {
  await app.openApp('weak-knock');
  await app.openFirstStep();
  await app.skipSteps(3);
  await app.measureStep();
  await app.measureStep('Retry');
  await app.checkScreen('step-knock-failed');
  await app.pressControl('Mark as not measured');
  await app.skipSteps(2);
  await expect(page.getByText('Wall: Unmeasured')).toBeVisible();
  await app.checkScreen('result-draft');
});

test('a disturbed reading asks where the sound was', async ({ app, page }) => {
  await app.openApp('talking-agent');
  await app.openFirstStep();
  await app.measureStep();
  await app.checkScreen('step-disturbed');
  await app.pressControl('Yes, it was in this room');
  await expect(page.getByRole('progressbar', { name: /Measured 33\.\d decibels/ })).toBeVisible();
});

test('a phone call interrupts the step', async ({ app, page }) => {
  await app.openApp('phone-call');
  await app.openFirstStep();
  await app.measureStep();
  await expect(page.getByText('Measurement interrupted')).toBeVisible();
  await app.checkScreen('step-interrupted');
});

test('cancelling asks first and saves nothing', async ({ app, page }) => {
  await app.openApp();
  await app.openFirstStep();
  await app.pressControl('Cancel diagnosis');
  await app.checkScreen('step-cancel');
  await app.pressControl('Discard diagnosis');
  await expect(page.getByText('No properties yet')).toBeVisible();
});

test('a denied microphone explains itself', async ({ app, page }) => {
  await app.openApp('microphone-denied');
  await app.pressControl('New diagnosis');
  await app.pressControl('Next');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await app.checkScreen('diagnosis-setup-denied');
});

test('an empty name is refused beside its field', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('New diagnosis');
  await app.typeText('Property name', ' ');
  await app.pressControl('Next');
  await expect(page.getByText('Enter a name for the property.')).toBeVisible();
  await app.checkScreen('diagnosis-setup-invalid');
});

test('a failed save keeps the result on screen', async ({ app, page }) => {
  await app.openApp('storage-full');
  await app.runDiagnosis(['centre', 'neighbour']);
  await app.pressControl('Save');
  await expect(page.getByText('Could not save; try again')).toBeVisible();
  await app.checkScreen('result-save-failed');
});

test('leaving an unsaved result asks first', async ({ app, page }) => {
  await app.openApp('thin-wall');
  await app.runDiagnosis();
  await app.checkScreen('result-thin-wall');
  await app.pressControl('Close');
  await expect(page.getByText('Save this diagnosis?')).toBeVisible();
  await app.checkScreen('result-leave');
});
