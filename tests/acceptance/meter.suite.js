import { screen, within } from '@testing-library/react-native';
import { Animated, StyleSheet } from 'react-native';

import { createToneSource } from '../../dev/signals/tone';
import * as gaugeDialModule from '../../src/components/meter/GaugeDial';
import * as meterControlsModule from '../../src/components/meter/MeterControls';
import * as meterOverviewModule from '../../src/components/meter/MeterOverview';
import { createDiagnosisFlow } from '../support/diagnosisFlow';
import { createCalibratedRecords, getSpokenDescription, startMeter } from '../support/meterDriver';
import { advanceClock, pressControl, renderApp } from '../support/renderApp';

const { openFirstStep } = createDiagnosisFlow({ pressControl, advanceClock });

const STATISTICS_LABEL = 'Minimum, average and maximum';
const TREND_LABEL = 'Level over the last minute';

const createTone = (levelDb) =>
  createToneSource({ sampleRateHz: 48000, frequencyHz: 1000, levelDb });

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
    expect(getSpokenDescription(app, 'Current level')).toMatch(/^52\.0 dB\(A\)\. Quiet/);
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
    expect(getSpokenDescription(app, 'Current level')).toMatch(/^52\.0/);
    expect(app.services.audioSource.getOpenStreamCount()).toBe(1);
  });

  test('has one stream open after a start that rejects once', async () => {
    const app = await renderApp({ scenarioId: 'steady-52' });
    app.services.audioSource.behaviour.startFailureCount = 1;
    await startMeter(1000);
    expect(getSpokenDescription(app, 'Current level')).toMatch(/^52\.0/);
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
    expect(getSpokenDescription(app, STATISTICS_LABEL)).toBe(
      'Min: 40.0. Average: 40.0. Max: 40.0.',
    );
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
    expect(getSpokenDescription(app, 'Current level')).toContain(`${text} dB(A)`);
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
    expect(getSpokenDescription(app, 'Current level')).toMatch(/^\D*Overload\D*$/);
    expect(getSpokenDescription(app, STATISTICS_LABEL)).toMatch(
      /^Min: \S+\+\. Average: \S+\+\. Max: Over/,
    );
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
    expect(getSpokenDescription(app, 'What it sounds like')).toMatch(
      /^Sounds like, Speech, \d\d% sure$/,
    );
  });

  test('changes to the night limits during a run', async () => {
    const startMs = new Date(2027, 0, 9, 21, 59, 58).getTime();
    const app = await renderApp({ scenarioId: 'steady-52', startMs });
    await startMeter(500);
    expect(getSpokenDescription(app, 'Current level')).toContain('Quiet');
    await advanceClock(1000);
    expect(getSpokenDescription(app, 'Current level')).toContain('Moderate');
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
