const OTHER_APP_MESSAGE =
  'A call or another app may have taken the microphone. Retry when it is free.';

// What to tell the user for each interruptionReason of useCapture.
export const INTERRUPTION_MESSAGES = {
  background: 'Hushgrade stops listening when you leave the app. Keep it open and retry.',
  stalled: OTHER_APP_MESSAGE,
  digitalSilence: OTHER_APP_MESSAGE,
  startFailed: 'The microphone did not start. End any call or recording, then retry.',
  lowSampleRate:
    'A Bluetooth headset seems to be connected, and its microphone cannot measure a room. Disconnect the headset and retry.',
  sampleRateChanged: 'The microphone changed. Disconnect any headset and retry.',
  invalidSamples: 'The microphone sent damaged sound, so nothing was measured. Please retry.',
  analysisFailed: 'This sound could not be analysed, so nothing was measured. Please retry.',
};
