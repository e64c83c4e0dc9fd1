import { getMeterReading } from '../acoustics/meterReading';
import { formatDuration } from './format';
import { getMeterHeadline, getRunStatistics, getSourceWording } from './meter';

const LIVE_STATE = {
  levelDb: 60,
  elapsedSec: 83.4,
  minDb: 40,
  maxDb: 70,
  laeqDb: 50,
  lceqDb: 58,
  lafMaxDb: 74,
  l10Db: 55,
  l90Db: 41,
  liveBands: null,
  isOverloaded: false,
  wasOverloaded: false,
};

function createReading(fields, { isRunning = true, calibrationOffsetDb = 0 } = {}) {
  return getMeterReading({ ...LIVE_STATE, ...fields }, { isRunning, calibrationOffsetDb });
}

function createHeadline(fields, options) {
  const reading = createReading(fields, options);
  return getMeterHeadline(reading, { period: 'day', isRunning: reading.isRunning });
}

const getValueTexts = (reading) => getRunStatistics(reading).map(({ valueText }) => valueText);

test('the badge and the comparison follow the calibrated level', () => {
  expect(createHeadline({}, { calibrationOffsetDb: 6 })).toMatchObject({
    valueText: '66.0',
    badge: { label: 'Loud' },
    message: 'About as loud as a vacuum cleaner',
  });
});

test('the microphone floor follows the raw level', () => {
  expect(createHeadline({ levelDb: 25 }, { calibrationOffsetDb: 20 }).message).toBe(
    'About as quiet as a phone can hear',
  );
});

test('a stopped meter shows and rates its average', () => {
  expect(createHeadline({}, { isRunning: false })).toMatchObject({
    valueText: '50.0',
    unitText: 'dB(A) average over 1:23',
    badge: { label: 'Quiet' },
  });
});

test('the average of an overloaded run is a lower bound and is not rated', () => {
  expect(createHeadline({ wasOverloaded: true }, { isRunning: false })).toMatchObject({
    valueText: '50.0+',
    badge: { label: 'Overload' },
  });
});

test('a past overload leaves only the minimum exact', () => {
  expect(getValueTexts(createReading({ wasOverloaded: true }))).toEqual(['40.0', '50.0+', 'Over']);
});

test('an unknown minimum and maximum get no offset', () => {
  const reading = createReading({ minDb: null, maxDb: null }, { calibrationOffsetDb: 3 });
  expect(getValueTexts(reading)).toEqual(['–', '53.0', '–']);
});

test.each([
  ['traffic', 0.39, 'Uncertain', undefined],
  ['traffic', 0.4, 'Traffic', '40% sure'],
  ['music', 0.999, 'Music', '99% sure'],
  ['quiet', 1, 'A quiet room', undefined],
  [null, null, 'Listening…', undefined],
])('words the guess %s at %s as "%s"', (sourceGuess, confidence, label, confidenceText) => {
  const wording = getSourceWording({ sourceGuess, confidence, isRunning: true });
  expect([wording.label, wording.confidenceText]).toEqual([label, confidenceText]);
});

test('a confident guess is uncertain during an overload', () => {
  const guess = { sourceGuess: 'machinery', confidence: 0.99, isOverloaded: true };
  expect(getSourceWording(guess).label).toBe('Uncertain');
});

test.each([
  [7.9, '0:07'],
  [3599, '59:59'],
  [3723, '1:02:03'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
