import { screen } from '@testing-library/react-native';

import { serializeBackup } from '../../src/utils/export/backupFile';
import { EMPTY_RECORDS } from '../../src/utils/store/records';
import {
  addWallTest,
  createOversizedRecords,
  createRecords,
  TIMESTAMP,
} from '../support/exportFixtures';
import { advanceClock, pressControl, renderApp } from '../support/renderApp';

const RECORDS = addWallTest(createRecords({ name: '高円寺 302' }), { id: 'test' });
const BACKUP_TEXT = serializeBackup(RECORDS, TIMESTAMP);
const HOUR_MS = 60 * 60 * 1000;

async function openSettings(records) {
  const app = await renderApp({ records });
  await pressControl('Settings');
  return app;
}

async function pickFile(app, text) {
  app.services.filePicker.queuedTexts.push(text);
  await pressControl(/^Restore a backup/);
}

async function openResult(records = RECORDS) {
  const app = await renderApp({ records });
  await pressControl(/^高円寺 302/);
  await pressControl(/grade A/i);
  return app;
}

describe('backup and restore', () => {
  test('a shared backup restores on an empty phone in one write, after a preview', async () => {
    const sourceApp = await openSettings(RECORDS);
    await pressControl(/^Back up/);
    const [{ text }] = sourceApp.services.fileSharing.sharedFiles;
    screen.unmount();

    const app = await openSettings(EMPTY_RECORDS);
    await pickFile(app, text);
    expect(screen.getByLabelText('Wall tests: +1')).toBeOnTheScreen();
    expect(app.services.storage.getWriteCount()).toBe(0);
    await pressControl('Restore');
    expect(app.getStoredRecords()).toEqual(RECORDS);
    expect(app.services.storage.getWriteCount()).toBe(1);
  });

  test('a backup that is already here offers nothing to restore', async () => {
    await pickFile(await openSettings(RECORDS), BACKUP_TEXT);
    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Restore')).toBeNull();
  });

  test('each refused file names its cause, writes nothing and leaves no copy', async () => {
    const app = await openSettings(RECORDS);
    const textsByTitle = {
      'This file is incomplete': BACKUP_TEXT.slice(0, 500),
      'This is not a Hushgrade backup': '{"name":"other"}',
      'This backup is from a newer version': BACKUP_TEXT.replace('"version":1', '"version":2'),
      'This file is too large': BACKUP_TEXT.padEnd(5_000_001),
      'There is no room for this backup': serializeBackup(createOversizedRecords(), TIMESTAMP),
    };
    for (const [title, text] of Object.entries(textsByTitle)) {
      await pickFile(app, text);
      expect(screen.getByText(title)).toBeOnTheScreen();
      await pressControl('OK');
    }
    expect(app.services.storage.getWriteCount()).toBe(0);
    expect(app.services.fileSystem.files.size).toBe(0);
  });

  test('cancelling the picker shows nothing', async () => {
    await openSettings(RECORDS);
    await pressControl(/^Restore a backup/);
    expect(screen.queryByLabelText(/^(OK|Cancel|Close|Working)$/)).toBeNull();
  });

  test('a failed write is shown, and the retry restores the backup', async () => {
    const app = await openSettings(EMPTY_RECORDS);
    await pickFile(app, BACKUP_TEXT);
    app.services.storage.behaviour.writeFailureCount = 1;
    await pressControl('Restore');
    expect(screen.getByText('Could not save; try again')).toBeOnTheScreen();
    await pressControl('Restore');
    expect(app.getStoredRecords()).toEqual(RECORDS);
  });
});

describe('temporary files', () => {
  test('a second tap while a file is written shares it once', async () => {
    const { services } = await openSettings(RECORDS);
    services.fileSystem.behaviour.delayMs = 100;
    await pressControl(/^Export readings/);
    await pressControl(/^Export readings/);
    await advanceClock(200);
    expect(services.fileSharing.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  });

  test('an export outlives the share sheet, and is deleted after an hour', async () => {
    const app = await openSettings(RECORDS);
    await pressControl(/^Export readings/);
    await app.setAppState('background');
    await app.setAppState('active');
    expect(app.services.fileSystem.files.size).toBe(1);
    await advanceClock(HOUR_MS + 1);
    await app.setAppState('background');
    expect(app.services.fileSystem.files.size).toBe(0);
  });

  test('deleting all data deletes a fresh export', async () => {
    const { services } = await openSettings(RECORDS);
    await pressControl(/^Back up/);
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    expect(services.fileSystem.files.size).toBe(0);
  });
});

describe('report', () => {
  test('holds the notes only when the user includes them', async () => {
    const { services } = await openResult(
      createRecords({ name: '高円寺 302', notes: 'Offer less' }),
    );
    const printSpy = jest.spyOn(services.printer, 'printToPdf');
    await pressControl('Share report');
    await pressControl('Share without notes');
    await pressControl('Share report');
    await pressControl('Include my notes');
    await pressControl('Share with notes');
    expect(printSpy.mock.calls.map(([html]) => html.includes('Offer less'))).toEqual([false, true]);
  });

  test('the result shares a PDF that is named after the property', async () => {
    const { services } = await openResult();
    await pressControl('Share report');
    expect(services.fileSharing.sharedFiles).toMatchObject([
      {
        fileName: expect.stringMatching(/^Hushgrade 高円寺 302 [\d-]+\.pdf$/),
        mimeType: 'application/pdf',
        text: expect.stringContaining('Wall · D-45'),
      },
    ]);
  });

  test('a failed print is shown, and the next attempt works', async () => {
    const { services } = await openResult();
    services.printer.behaviour.failureCount = 1;
    await pressControl('Share report');
    expect(screen.getByText('Could not share the report')).toBeOnTheScreen();
    await pressControl('OK');
    await pressControl('Share report');
    expect(services.fileSharing.sharedFiles).toHaveLength(1);
  });

  test('leaving the result while it prints opens no share sheet', async () => {
    const app = await openResult();
    app.services.printer.behaviour.delayMs = 1000;
    await pressControl('Share report');
    await app.pressBack();
    await advanceClock(1000);
    expect(app.services.fileSharing.sharedFiles).toEqual([]);
  });
});
