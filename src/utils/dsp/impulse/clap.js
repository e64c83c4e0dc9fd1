import { convertPowerToDb } from '../../acoustics/decibels';
import { getMean } from '../../statistics';
import { findDecayTail } from './decayTail';
import { hasDigitalSilence } from './noiseGate';
import { fitT20Blocks, getEnergyDecayCurve } from './reverbTime';

export const OCTAVE_BANDS = {
  octave500: { lowHz: 500 / Math.SQRT2, highHz: 500 * Math.SQRT2, order: 3 },
  octave1000: { lowHz: 1000 / Math.SQRT2, highHz: 1000 * Math.SQRT2, order: 3 },
};

const MIN_PEAK_ABOVE_BACKGROUND_DB = 25;
const MIN_BAND_RANGE_DB = 10;
const MIN_INTERRUPTED_RANGE_DB = 25;
const RT60_LIMITS_SEC = { minimum: 0.08, maximum: 4 };

function measureOctave(capture, impulse, { name, backgroundPower, firstIndex }) {
  const envelope = capture.envelopes[name];
  const tail = findDecayTail(envelope, impulse, backgroundPower);
  if (!tail || tail.rangeDb < MIN_BAND_RANGE_DB) return { tail, rt60Sec: null };
  const { startIndex } = impulse;
  const curveDb = getEnergyDecayCurve(envelope, { startIndex, tail, backgroundPower });
  const t20Blocks = fitT20Blocks(curveDb, { firstIndex, slopeDbPerBlock: tail.slopeDbPerBlock });
  return { tail, rt60Sec: t20Blocks && t20Blocks * capture.blockSec };
}

export function measureClap(capture, impulse, backgroundPowers) {
  const marginDb = impulse.peak.levelDb - convertPowerToDb(backgroundPowers.aWeighted);
  if (
    hasDigitalSilence(capture, {
      startIndex: impulse.startIndex,
      endIndex: impulse.peak.index + 50,
    })
  )
    return { errorCode: 'gated' };
  if (marginDb < MIN_PEAK_ABOVE_BACKGROUND_DB) return { errorCode: 'tooSoft' };
  const octaves = Object.keys(OCTAVE_BANDS).map((name) =>
    measureOctave(capture, impulse, {
      name,
      backgroundPower: backgroundPowers[name],
      firstIndex: 0,
    }),
  );
  const isInterrupted = ({ tail }) =>
    !tail || (!tail.hasReachedFloor && tail.rangeDb < MIN_INTERRUPTED_RANGE_DB);
  const measured = octaves.filter((octave) => octave.rt60Sec && !isInterrupted(octave));
  if (measured.length === 0)
    return { errorCode: impulse.endIndex < capture.blockCount ? 'multipleClaps' : 'truncated' };
  const rt60Sec = getMean(measured.map((octave) => octave.rt60Sec));
  if (rt60Sec < RT60_LIMITS_SEC.minimum || rt60Sec > RT60_LIMITS_SEC.maximum)
    return { errorCode: 'unclearDecay' };
  return { rt60Sec, marginDb, endIndex: Math.max(...measured.map(({ tail }) => tail.endIndex)) };
}
