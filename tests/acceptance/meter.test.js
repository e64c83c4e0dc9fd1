import { fireEvent, screen, within } from '@testing-library/react-native';
import { Animated, StyleSheet } from 'react-native';

import { createToneSource } from '../../dev/signals/tone';
import * as gaugeDialModule from '../../src/components/meter/GaugeDial';
import * as meterControlsModule from '../../src/components/meter/MeterControls';
import * as meterOverviewModule from '../../src/components/meter/MeterOverview';
import { LEAD_IN_SEC } from '../../src/utils/dsp/constants';
import { EMPTY_RECORDS } from '../../src/utils/store/records';
import { DEFAULT_SETTINGS } from '../../src/utils/store/schemas/settings';
import { createDiagnosisFlow } from '../support/diagnosisFlow';
import { advanceClock, pressControl, renderApp, typeText } from '../support/renderApp';

const { openFirstStep } = createDiagnosisFlow({ pressControl, advanceClock });

const STATISTICS_LABEL = 'Minimum, average and maximum';
const TREND_LABEL = 'Level over the last minute';
const ENTRY_LABEL = 'Your meter’s reading in dB(A)';

const createTone = (levelDb) =>
  createToneSource({ sampleRateHz: 48000, frequencyHz: 1000, levelDb });

function createCalibratedRecords(calibrationOffsetDb) {
  const calibratedAt = '2027-01-01T00:00:00.000Z';
  return { ...EMPTY_RECORDS, settings: { ...DEFAULT_SETTINGS, calibrationOffsetDb, calibratedAt } };
}

async function startMeter(durationMs) {
  await pressControl('Meter');
  await pressControl('Start');
  await advanceClock(LEAD_IN_SEC * 1000 + durationMs);
}

/** Activates the element `label` as a screen reader does, and returns what is spoken. */
function readAloud(app, label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  return app.services.accessibility.announcements.at(-1);
}

/** Returns the `{ x, y }` points of the trend's line: one per 100 ms from the first second on. */
function getDrawnTrendPoints() {
  const paths = within(screen.getByLabelText(TREND_LABEL)).UNSAFE_getAllByType('RNSVGPath');
  const { d } = paths.find(({ props }) => props.strokeWidth === 2).props;
  return [...d.matchAll(/[ML](\S+) ([^L]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

describe('meter', () => {
  test('starts after Back from a running diagnosis step', async () => {
    const app = await renderApp({ scenarioId: 'steady-52' });
    await openFirstStep();
    await pressControl('Start');
    await advanceClock(500);
    await app.pressBack();
    await pressControl('Discard diagnosis');
    await startMeter(1000);
    expect(readAloud(app, 'Current level')).toMatch(/^52\.0 dB\(A\)\. Quiet/);
  });

  test('has one stream open after a slow start that Back abandoned', async () => {
    const app = await renderApp({ scenarioId: 'steady-52' });
    await openFirstStep();
    app.services.audioSource.behaviour.startDelayMs = 300;
    await pressControl('Start');
    await advanceClock(50);
    await app.pressBack();
    await pressControl('Discard diagnosis');
    await advanceClock(50);
    await startMeter(1500);
    expect(readAloud(app, 'Current level')).toMatch(/^52\.0/);
    expect(app.services.audioSource.getOpenStreamCount()).toBe(1);
  });

  test('has one stream open after a start that rejects once', async () => {
    const app = await renderApp({ scenarioId: 'steady-52' });
    app.services.audioSource.behaviour.startFailureCount = 1;
    await startMeter(1000);
    expect(readAloud(app, 'Current level')).toMatch(/^52\.0/);
    expect(app.services.audioSource.getOpenStreamCount()).toBe(1);
  });

  test('keeps a continuous trend under a system overlay', async () => {
    const app = await renderApp({ scenarioId: 'steady-52' });
    await startMeter(1000);
    await app.setAppState('inactive');
    await advanceClock(1000);
    await app.setAppState('active');
    await advanceClock(1000);
    expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
    expect(getDrawnTrendPoints()).toHaveLength(21);
  });

  test('Reset forgets the earlier levels and keeps running', async () => {
    const app = await renderApp();
    app.services.audioSource.queueSource(createTone(70));
    await startMeter(3500);
    app.services.audioSource.replaceSource(createTone(40));
    await pressControl('Reset');
    await advanceClock(3000);
    expect(readAloud(app, STATISTICS_LABEL)).toBe('Min: 40.0. Average: 40.0. Max: 40.0.');
    expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
  });

  test('the tap on Stop does not set the maximum', async () => {
    const app = await renderApp({ scenarioId: 'steady-40' });
    await startMeter(1500);
    app.services.audioSource.replaceSource(createTone(80));
    await advanceClock(200);
    await pressControl('Stop');
    expect(screen.getByLabelText(/^Min: .* Max: 40\.\d\.$/)).toBeOnTheScreen();
  });

  test.each([
    [15, -20, '−5.0', '-110deg'],
    [105, 20, '125.0', '110deg'],
  ])('raw %d dB with offset %d stays in bounds', async (levelDb, offsetDb, text, rotate) => {
    const app = await renderApp({ records: createCalibratedRecords(offsetDb) });
    app.services.audioSource.queueSource(createTone(levelDb));
    await startMeter(1000);
    expect(readAloud(app, 'Current level')).toContain(`${text} dB(A)`);
    const pointer = within(screen.getByLabelText('Current level')).UNSAFE_getByType(Animated.View);
    expect(StyleSheet.flatten(pointer.props.style).transform).toEqual([{ rotate }]);
    const chart = screen.getAllByLabelText(TREND_LABEL, { includeHiddenElements: true }).at(-1);
    const { y } = getDrawnTrendPoints().at(-1);
    expect(y).toBeGreaterThan(0);
    expect(y).toBeLessThan(chart.props.style.height);
  });

  test('shows a clipped input as an overload and not as a level', async () => {
    const app = await renderApp({ scenarioId: 'overload' });
    await startMeter(1000);
    expect(readAloud(app, 'Current level')).toMatch(/^\D*Overload\D*$/);
    expect(readAloud(app, STATISTICS_LABEL)).toMatch(/^Min: \S+\+\. Average: \S+\+\. Max: Over/);
  });

  test('keeps the screen awake for a minute without a touch, until Stop', async () => {
    const { services } = await renderApp({ scenarioId: 'steady-52' });
    await startMeter(60000);
    expect(services.keepAwake.isActive()).toBe(true);
    await pressControl('Stop');
    expect(services.keepAwake.isActive()).toBe(false);
  });

  test('names the source with its confidence', async () => {
    const app = await renderApp({ scenarioId: 'conversation' });
    await startMeter(4000);
    expect(readAloud(app, 'What it sounds like')).toMatch(/^Sounds like, Speech, \d\d% sure$/);
  });

  test('changes to the night limits during a run', async () => {
    const startMs = new Date(2027, 0, 9, 21, 59, 58).getTime();
    const app = await renderApp({ scenarioId: 'steady-52', startMs });
    await startMeter(500);
    expect(readAloud(app, 'Current level')).toContain('Quiet');
    await advanceClock(1000);
    expect(readAloud(app, 'Current level')).toContain('Moderate');
  });

  test('keeps one run through its details view', async () => {
    const app = await renderApp({ scenarioId: 'steady-52' });
    await startMeter(1000);
    await pressControl('Details');
    await advanceClock(1000);
    await app.pressBack();
    expect(getDrawnTrendPoints()).toHaveLength(11);
  });

  test('neither announces nor changes a spoken label while it runs', async () => {
    const { services } = await renderApp({ scenarioId: 'thin-wall' });
    await startMeter(100);
    const getLabels = () => screen.getAllByLabelText(/./).map(({ props }) => props['aria-label']);
    const initialLabels = getLabels();
    await advanceClock(4000);
    expect(screen.getByText('Strong bass')).toBeOnTheScreen();
    expect(getLabels()).toEqual(initialLabels);
    expect(services.accessibility.announcements).toEqual([]);
  });

  test('re-renders only its live components, ten times a second', async () => {
    await renderApp({ scenarioId: 'conversation' });
    const componentSpies = [
      jest.spyOn(gaugeDialModule, 'GaugeDial'),
      jest.spyOn(meterControlsModule, 'MeterControls'),
      jest.spyOn(meterOverviewModule, 'MeterOverview'),
    ];
    await startMeter(500);
    componentSpies.forEach((spy) => spy.mockClear());
    for (let stepIndex = 0; stepIndex < 40; stepIndex++) await advanceClock(25);
    expect(componentSpies.map((spy) => spy.mock.calls.length)).toEqual([10, 0, 0]);
    screen.unmount();
    componentSpies.forEach((spy) => spy.mockRestore());
  });
});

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
    expect(readAloud(app, 'Current level')).toMatch(/^55\.0 dB/);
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
