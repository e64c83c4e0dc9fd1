import { formatSignedDb } from './format';

// What to tell the user for each result of findCalibrationFault.
export const CALIBRATION_FAULT_TEXTS = {
  unsteady: {
    title: 'The sound was not steady',
    message: 'Use an even sound, such as a fan or white noise. Keep still and quiet, then retry.',
  },
  tooQuiet: {
    title: 'The sound was too quiet',
    message: 'Turn it up or move closer, until it is about as loud as a conversation. Then retry.',
  },
  overloaded: {
    title: 'The sound was too loud',
    message: 'It overloaded the microphone. Turn it down or move away, then retry.',
  },
};

/** Returns "Uncalibrated", or the offset such as "+3 dB". */
export function formatCalibration({ calibratedAt, calibrationOffsetDb }) {
  return calibratedAt ? formatSignedDb(calibrationOffsetDb) : 'Uncalibrated';
}

export const CREDITS =
  'The source guess learned from public recordings, among them ESC-50, UrbanSound8K and FSC22, labelled by those collections’ authors. Some are for non-commercial use only. The typeface is Manrope and the icons are Lucide.';
