import { createToneSource } from '../../../dev/signals/tone';
import { FULL_SCALE_DB } from './constants';
import { createMeterAnalyzer } from './meterAnalyzer';
import { rejectTaps } from './tapRejection';

const OPTIONS = { sampleRateHz: 48000, fullScaleDb: FULL_SCALE_DB };
const BUFFER_LENGTH = 4800;

const createMeter = () => rejectTaps(createMeterAnalyzer(OPTIONS), OPTIONS);

/** Feeds `bufferCount` 100 ms buffers of a tone at `levelDb`, and returns the last live state. */
function feedTone(meter, levelDb, bufferCount) {
  const source = createToneSource({ ...OPTIONS, frequencyHz: 1000, levelDb });
  return Array.from({ length: bufferCount }, () => {
    meter.addSamples(source.readSamples(BUFFER_LENGTH));
    return meter.getLiveState();
  }).at(-1);
}

test('the tap on Start does not set the maximum', () => {
  const meter = createMeter();
  feedTone(meter, 80, 4);
  expect(feedTone(meter, 40, 15).lafMaxDb).toBeCloseTo(40, 0);
});

test('the tap on Reset does not set the maximum', () => {
  const meter = createMeter();
  feedTone(meter, 70, 10);
  meter.reset();
  feedTone(meter, 80, 4);
  expect(feedTone(meter, 40, 15).lafMaxDb).toBeCloseTo(40, 0);
});

test('the state before the tap on Stop leaves out only the last half second', () => {
  const meter = createMeter();
  feedTone(meter, 40, 20);
  feedTone(meter, 80, 5);
  expect(meter.getStateBeforeTap()).toMatchObject({
    elapsedSec: 1.5,
    maxDb: expect.closeTo(40, 0),
  });
});

test('a run shorter than the tap has no state before it', () => {
  const meter = createMeter();
  feedTone(meter, 40, 3);
  expect(meter.getStateBeforeTap()).toBeNull();
});
