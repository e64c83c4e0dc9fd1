/** A silent audio player. `reportStatus` stands in for the system pausing or failing playback. */
export function createFakeAudioPlayer() {
  let statusListener = null;

  return {
    play: async ({ onStatus }) => {
      statusListener = onStatus;
      onStatus('playing');
    },
    stop: () => {
      statusListener = null;
    },
    getFileUri: async () => 'file:///cache/Hushgrade%20test%20sound.wav',
    isPlaying: () => statusListener !== null,
    reportStatus: (status) => statusListener?.(status),
  };
}
