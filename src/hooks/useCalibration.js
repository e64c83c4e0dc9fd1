import { useFormik } from 'formik';
import { useState } from 'react';

import {
  calculateCalibrationOffsetDb,
  CALIBRATION_DURATION_SEC,
  findCalibrationFault,
} from '../utils/acoustics/calibration';
import { createPositionAnalyzer } from '../utils/dsp/positionAnalyzer';
import { createCalibrationFormSchema } from '../utils/forms/calibrationForm';
import { saveCalibration } from '../utils/store/settingsActions';
import { useCapture } from './useCapture';
import { useSave } from './useSave';

function createAnalyzer(options) {
  return createPositionAnalyzer({ ...options, durationSec: CALIBRATION_DURATION_SEC });
}

function getPhase({ captureStatus, reading, faultCode, isSaved }) {
  if (isSaved) return 'saved';
  if (captureStatus === 'running') return 'running';
  return reading && !faultCode ? 'measured' : 'ready';
}

/**
 * Measures a steady sound, then saves the offset to the reading typed into `form`. `phase` is
 * "ready" (also after a fault or an interruption), "running", "measured" or "saved".
 */
export function useCalibration() {
  const capture = useCapture('calibration');
  const { runSave, isSaving, errorMessage } = useSave();
  const [reading, setReading] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const rawLevelDb = reading?.laeqDb;
  const faultCode = reading && findCalibrationFault(reading);
  const schema = createCalibrationFormSchema(rawLevelDb);

  const form = useFormik({
    initialValues: { referenceDb: '' },
    validationSchema: schema,
    // The "5" of an unfinished "55" is out of range, so the entry is checked on submission.
    validateOnChange: false,
    async onSubmit(values) {
      const offsetDb = calculateCalibrationOffsetDb({ ...schema.cast(values), rawLevelDb });
      setIsSaved(await runSave(saveCalibration(offsetDb)));
    },
  });

  function startMeasuring() {
    setReading(null);
    form.setErrors({});
    capture.startCapture({ createAnalyzer, onComplete: setReading });
  }

  const phase = getPhase({ captureStatus: capture.status, reading, faultCode, isSaved });
  return { capture, phase, faultCode, rawLevelDb, form, isSaving, errorMessage, startMeasuring };
}
