import { createPropertyRecord } from '../../src/utils/store/draft';
import {
  getUtf8ByteCount,
  MAX_STORED_BYTE_COUNT,
  STORAGE_KEY,
} from '../../src/utils/store/persistEngine';
import { serializeRecords } from '../../src/utils/store/storedFormat';
import { EMPTY_RECORDS } from '../../src/utils/store/records';
import { expect, test } from './fixtures';

/** Returns records that leave less room than one property with full notes takes. */
function createNearlyFullRecords() {
  const createRecords = (propertyCount) => ({
    ...EMPTY_RECORDS,
    properties: Array.from({ length: propertyCount }, () =>
      createPropertyRecord(
        { name: 'Old viewing', roomLabel: '', notes: 'x'.repeat(500) },
        '2026-05-01T10:00:00.000Z',
      ),
    ),
  });
  const getByteCount = (propertyCount) =>
    getUtf8ByteCount(serializeRecords(createRecords(propertyCount)));
  const propertyByteCount = getByteCount(2) - getByteCount(1);
  return createRecords(Math.floor((MAX_STORED_BYTE_COUNT - getByteCount(0)) / propertyByteCount));
}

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

test('a full store keeps the result until a deletion makes room', async ({ app, page }) => {
  await app.openApp();
  await page.evaluate(
    ([key, text]) => hushgrade.services.storage.setItem(key, text),
    [STORAGE_KEY, serializeRecords(createNearlyFullRecords())],
  );
  await app.restartApp();
  await app.runDiagnosis(['centre', 'neighbour']);
  await app.pressControl('Save');
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await app.checkScreen('result-storage-full');
  await app.pressControl('Make room');
  await app.checkScreen('make-room');
  for (let deletionCount = 0; deletionCount < 2; deletionCount++) {
    await page
      .getByRole('button', { name: /^Delete / })
      .first()
      .click();
    await app.pressControl('Delete');
  }
  await app.pressControl('Back to the result');
  await app.pressControl('Save');
  await expect(page.getByText('Diagnosis saved')).toBeVisible();
});

test('leaving an unsaved result asks first', async ({ app, page }) => {
  await app.openApp('thin-wall');
  await app.runDiagnosis();
  await app.checkScreen('result-thin-wall');
  await app.pressControl('Close');
  await expect(page.getByText('Save this diagnosis?')).toBeVisible();
  await app.checkScreen('result-leave');
});

test('a redone step asks before its reading is lost, and returns to the same place', async ({
  app,
  page,
}) => {
  await app.openApp('demo');
  await app.pressControl(/^Maison Koenji 302/);
  await app.pressControl(/out of 100/);
  // A browser reports the end of a scroll 100 ms late, so the press is held until then.
  await page.getByRole('button', { name: 'Redo: By the window' }).click({ delay: 200 });
  await app.checkScreen('step-redo');
  await app.measureStep();
  await app.pressBack();
  await app.checkScreen('step-redo-discard');
  await app.pressControl('Discard reading');
  await expect(page.getByRole('button', { name: 'Redo: By the window' })).toBeInViewport();
});

test('a focused field stays in view when the keyboard takes its space', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('New diagnosis');
  const notesField = page.getByRole('textbox', { name: 'Notes' });
  await notesField.focus();
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(notesField).toBeInViewport({ ratio: 1 });
});

test('a double tap on Skip skips one step', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.openApp();
  await app.openFirstStep();
  await page.getByRole('button', { name: 'Skip' }).dblclick();
  await expect(page.getByText('Step 2 of 5')).toBeVisible();
});
