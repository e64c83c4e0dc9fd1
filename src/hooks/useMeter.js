import { useRef } from 'react';
import { useSelector } from 'react-redux';

import { getMeterReading } from '../utils/acoustics/meterReading';
import { createMeterAnalyzer } from '../utils/dsp/meterAnalyzer';
import { rejectTaps } from '../utils/dsp/tapRejection';
import { selectSettings } from '../utils/store/selectors';
import { useCapture, useLiveState } from './useCapture';
import { usePeriod } from './usePeriod';

/** One run of the meter. Its figures stay in `liveStore` until the next start, reset or unmount. */
export function useMeter() {
  const capture = useCapture('meter');
  const { calibrationOffsetDb } = useSelector(selectSettings);
  const period = usePeriod();
  const analyzerRef = useRef(null);

  function createAnalyzer(options) {
    analyzerRef.current = rejectTaps(
      createMeterAnalyzer({ ...options, calibrationOffsetDb }),
      options,
    );
    return analyzerRef.current;
  }

  function startMeter() {
    analyzerRef.current = null;
    capture.startCapture({ createAnalyzer });
  }

  function stopMeter() {
    capture.stopCapture();
    capture.liveStore.setValue(analyzerRef.current?.getStateBeforeTap() ?? null);
  }

  function resetMeter() {
    analyzerRef.current?.reset();
    capture.liveStore.setValue(null);
  }

  return {
    capture,
    liveStore: capture.liveStore,
    isRunning: capture.status === 'running',
    calibrationOffsetDb,
    period,
    startMeter,
    stopMeter,
    resetMeter,
  };
}

/** Returns getMeterReading of useMeter's `meter`, and re-renders the caller on each live state. */
export function useMeterReading(meter) {
  return getMeterReading(useLiveState(meter.liveStore), meter);
}
