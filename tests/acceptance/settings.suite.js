import { screen } from '@testing-library/react-native';

import { EMPTY_RECORDS } from '../../src/utils/store/records';
import { DEFAULT_SETTINGS } from '../../src/utils/store/schemas/settings';
import { createCalibratedRecords, getSpokenDescription, startMeter } from '../support/meterDriver';
import { advanceClock, pressControl, renderApp, typeText } from '../support/renderApp';

const ENTRY_LABEL = 'Your meter’s reading in dB(A)';

describe('calibration', () => {
  async function measureSound(scenarioId, options) {
    const app = await renderApp({ scenarioId, ...options });
    await pressControl('Settings');
    await pressControl(/^Calibration/);
    await pressControl('Start');
    await advanceClock(5500);
    return app;
  }

  async function enterReading(text) {
    await typeText(ENTRY_LABEL, text);
    await pressControl('Calibrate');
  }

  test('55 over a raw 52 dB gives +3 dB, which the meter adds', async () => {
    const app = await measureSound('steady-52');
    await enterReading('55');
    expect(screen.getByText('Calibrated: the offset is +3 dB')).toBeOnTheScreen();
    await app.restartApp();
    await startMeter(1000);
    expect(getSpokenDescription(app, 'Current level')).toMatch(/^55\.0 dB/);
  });

  test('70 over a raw 40 dB is refused and leaves the offset', async () => {
    const app = await measureSound('steady-40', { records: createCalibratedRecords(2) });
    await enterReading('70');
    expect(
      screen.getByText('Reading too far from device level; check your meter and sound source.'),
    ).toBeOnTheScreen();
    expect(app.getStoredRecords().settings.calibrationOffsetDb).toBe(2);
  });

  test('a full-width entry replaces the earlier offset', async () => {
    const app = await measureSound('steady-52', { records: createCalibratedRecords(10) });
    await enterReading('５５．５');
    expect(app.getStoredRecords().settings.calibrationOffsetDb).toBe(3.5);
  });

  test('an entry that is not one number is refused with a reason', async () => {
    await measureSound('steady-52');
    await enterReading('5 5');
    expect(screen.getByText('Enter one number, such as 55.5.')).toBeOnTheScreen();
    await enterReading('');
    expect(screen.getByText('Enter the reading from your meter.')).toBeOnTheScreen();
  });

  test('a failed write keeps the entry for a retry', async () => {
    const app = await measureSound('steady-52');
    app.services.storage.behaviour.writeFailureCount = 1;
    await enterReading('50');
    expect(screen.getByText('Could not save; try again')).toBeOnTheScreen();
    await pressControl('Calibrate');
    expect(app.getStoredRecords().settings.calibrationOffsetDb).toBe(-2);
  });

  test('an unsteady sound asks for a retry', async () => {
    await measureSound('conversation');
    expect(screen.getByText('The sound was not steady')).toBeOnTheScreen();
    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('Reset removes the calibration', async () => {
    const app = await renderApp({ records: createCalibratedRecords(3) });
    await pressControl('Settings');
    await pressControl('Calibration, +3 dB');
    await pressControl('Reset calibration');
    await pressControl('Reset');
    expect(app.getStoredRecords().settings).toEqual(DEFAULT_SETTINGS);
  });

  test('equal day and night hours cannot be saved', async () => {
    const settings = { ...DEFAULT_SETTINGS, dayStartHour: 0, nightStartHour: 23 };
    await renderApp({ records: { ...EMPTY_RECORDS, settings } });
    await pressControl('Settings');
    await pressControl(/^Day and night, /);
    await pressControl('Night starts later');
    expect(screen.getByText('Day and night cannot start at the same hour.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('deleting all data takes one write and removes the exported files', async () => {
    const { services, getStoredRecords } = await renderApp({ scenarioId: 'demo' });
    await pressControl('Settings');
    await services.fileSystem.writeExportFile({ fileName: 'readings.csv', text: '' });
    const writeCount = services.storage.getWriteCount();
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    expect(getStoredRecords()).toEqual(EMPTY_RECORDS);
    expect(services.storage.getWriteCount()).toBe(writeCount + 1);
    expect(services.fileSystem.files.size).toBe(0);
  });
});
