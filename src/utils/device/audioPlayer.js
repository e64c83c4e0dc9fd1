import { Asset } from 'expo-asset';
import { createAudioPlayer as createNativePlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import testSignalModule from '../../../assets/test-signal.wav';

const SHARED_FILE_NAME = 'Hushgrade test sound.wav';

// On iOS only "doNotMix" resets the session's mode. The microphone leaves it at "measurement",
// which plays much more quietly.
const AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

/** Plays the wall test's signal in a loop, and provides its file. */
export function createAudioPlayer() {
  let session = null;

  /** Stops playback, including one that `play` has not yet started. Safe at any time. */
  function stop() {
    const { player, subscription } = session ?? {};
    session = null;
    subscription?.remove();
    player?.pause();
    player?.remove();
    player?.release();
  }

  /**
   * Starts playback. `onStatus` then gets "playing", "paused" (by a call or another app, which may
   * hand back the speaker) or "failed".
   */
  async function play({ onStatus }) {
    stop();
    const ownSession = {};
    session = ownSession;
    await setAudioModeAsync(AUDIO_MODE);
    if (session !== ownSession) return;

    const player = createNativePlayer(testSignalModule);
    let hasPlayed = false;
    session.player = player;
    session.subscription = player.addListener('playbackStatusUpdate', (status) => {
      hasPlayed ||= status.playing;
      if (status.error) onStatus('failed');
      else if (status.playing) onStatus('playing');
      else if (hasPlayed && !status.isBuffering) onStatus('paused');
    });
    player.loop = true;
    player.play();
  }

  /** Returns the URI of a copy in the cache. Android names the asset's own file after its hash. */
  async function getFileUri() {
    const { localUri } = await Asset.fromModule(testSignalModule).downloadAsync();
    const sharedFile = new File(Paths.cache, SHARED_FILE_NAME);
    await new File(localUri).copy(sharedFile, { overwrite: true });
    return sharedFile.uri;
  }

  return { play, stop, getFileUri };
}
