import { readFileSync } from 'node:fs';

import { createDemoRecords } from '../../dev/demoRecords';
import { serializeBackup } from '../../src/utils/export/backupFile';
import { updateSettings } from '../../src/utils/store/changes';
import { createOversizedRecords, createRecords, TIMESTAMP } from '../support/exportFixtures';
import { expect, test } from './fixtures';

const BACKUP_TEXT = serializeBackup(createDemoRecords(), TIMESTAMP);

const pressRow = (page, name) => page.getByRole('button', { name }).first().click();

async function pickFile(page, text) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressRow(page, /^Restore a backup/);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooserPromise).setFiles(file);
}

async function downloadText(page, rowName) {
  const downloadPromise = page.waitForEvent('download');
  await pressRow(page, rowName);
  return readFileSync(await (await downloadPromise).path(), 'utf8');
}

async function openReport(app, page, label = 'Share report') {
  const reportPromise = page.context().waitForEvent('page');
  await app.pressControl(label);
  return reportPromise;
}

test('a backup moves every property to an empty phone', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('Settings');
  const backupText = await downloadText(page, /^Back up/);

  await app.openApp();
  await app.pressControl('Settings');
  await expect(page.getByText('Nothing to back up yet')).toBeVisible();
  await app.checkScreen('export-empty');
  await pickFile(page, backupText);
  await expect(page.getByLabel('Properties: +4')).toBeVisible();
  await app.checkScreen('restore-preview');

  await app.setBehaviour('storage', { writeFailureCount: 1 });
  await app.pressControl('Restore');
  await expect(page.getByText('Could not save; try again')).toBeVisible();
  await app.checkScreen('restore-save-failed');
  await app.pressControl('Restore');
  await expect(page.getByText('4 properties in one file')).toBeVisible();
  await app.checkScreen('restore-done');

  await pickFile(page, backupText);
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await app.checkScreen('restore-nothing-new');
});

test('the preview names the properties that the backup has in another version', async ({
  app,
  page,
}) => {
  const records = createRecords(
    { id: 'demo-long-name' },
    createRecords({ id: 'demo-park' }, createRecords()),
  );
  await app.openApp('demo');
  await app.pressControl('Settings');
  await pickFile(page, serializeBackup(updateSettings(records, { dayStartHour: 7 }), TIMESTAMP));
  await expect(
    page.getByText(/different details or readings for .* and Park Heights 201/),
  ).toBeVisible();
  await app.checkScreen('restore-conflicts');
});

test('each refused file names its cause', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('Settings');
  for (const [title, text] of [
    ['This file is incomplete', BACKUP_TEXT.slice(0, 500)],
    ['This is not a Hushgrade backup', 'Property,Room'],
    ['This backup is from a newer version', BACKUP_TEXT.replace('"version":1', '"version":2')],
    ['This backup is damaged', BACKUP_TEXT.replace('"grade":"A"', '"grade":"B"')],
    ['This file is too large', BACKUP_TEXT.padEnd(5_000_001)],
    ['There is no room for this backup', serializeBackup(createOversizedRecords(), TIMESTAMP)],
  ]) {
    await pickFile(page, text);
    await expect(page.getByText(title)).toBeVisible();
    await app.pressControl('OK');
  }
  await app.setBehaviour('fileSystem', { failureCount: 1 });
  await pickFile(page, BACKUP_TEXT);
  await expect(page.getByText('Could not open this file')).toBeVisible();
  await app.checkScreen('restore-refused');
});

test('the CSV shows its progress and a failure, and then downloads', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('Settings');
  await app.setBehaviour('fileSystem', { delayMs: 1000, failureCount: 1 });
  await pressRow(page, /^Export readings/);
  await app.checkScreen('export-busy');
  await app.advanceClock(1000);
  await expect(page.getByText('Could not share the readings')).toBeVisible();
  await app.checkScreen('export-failed');
  await app.pressControl('OK');
  await app.setBehaviour('fileSystem', { delayMs: 0 });
  expect(await downloadText(page, /^Export readings/)).toMatch(/^\uFEFF"Property".*"洋室 6畳"/s);
});

test('the result shows a failed print, and then shares its report', async ({ app, page }) => {
  await app.openApp('demo');
  await pressRow(page, /^Maison Koenji 302/);
  await pressRow(page, /grade A/i);
  await app.setBehaviour('printer', { failureCount: 1 });
  await app.pressControl('Share report');
  await app.checkScreen('report-notes');
  await app.pressControl('Share without notes');
  await expect(page.getByText('Could not share the report')).toBeVisible();
  await app.checkScreen('report-failed');
  const report = await openReport(app, page, 'Share without notes');
  await expect(report.getByRole('heading', { level: 1 })).toHaveText('Maison Koenji 302');
});

test('Compare shares its report', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('Compare');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await page
    .getByRole('button', { name: /^Compare/ })
    .last()
    .click();
  const report = await openReport(app, page);
  await expect(report.getByRole('heading', { level: 1 })).toHaveText('2 rooms compared');
});
