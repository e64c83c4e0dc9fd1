import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export const MAX_PLAYBACK_SEC = 600;
const TICK_MS = 1000;
const KEEP_AWAKE_TAG = 'testSound';

/**
 * Plays the test signal until `stopSound`, unmounting, backgrounding or MAX_PLAYBACK_SEC.
 * `endReason` is null, "timeout", "background" or "failed". `isPaused` is the system's doing.
 */
export function useTestSound() {
  const { appState, audioPlayer, clock, keepAwake } = useServices();
  const [{ isActive, endReason }, setSession] = useState({ isActive: false, endReason: null });
  const [isPaused, setIsPaused] = useState(false);
  const [remainingSec, setRemainingSec] = useState(MAX_PLAYBACK_SEC);

  useEffect(() => {
    if (!isActive) return undefined;
    const startMs = clock.now();
    const endSession = (reason) => setSession({ isActive: false, endReason: reason });
    let timeoutId = clock.setTimeout(updateCountdown, TICK_MS);

    function updateCountdown() {
      const seconds = MAX_PLAYBACK_SEC - Math.round((clock.now() - startMs) / 1000);
      if (seconds <= 0) return endSession('timeout');
      setRemainingSec(seconds);
      timeoutId = clock.setTimeout(updateCountdown, TICK_MS);
    }

    function receiveStatus(status) {
      if (status === 'failed') endSession('failed');
      else setIsPaused(status === 'paused');
    }

    // The native player would resume by itself, at full volume, when the app returns.
    const unsubscribeAppState = appState.subscribe((status) => {
      if (status !== 'background') return;
      audioPlayer.stop();
      endSession('background');
    });
    keepAwake.activate(KEEP_AWAKE_TAG);
    audioPlayer.play({ onStatus: receiveStatus }).catch(() => endSession('failed'));

    return () => {
      audioPlayer.stop();
      clock.clearTimeout(timeoutId);
      unsubscribeAppState();
      keepAwake.deactivate(KEEP_AWAKE_TAG);
    };
  }, [appState, audioPlayer, clock, isActive, keepAwake]);

  function startSound() {
    setIsPaused(false);
    setRemainingSec(MAX_PLAYBACK_SEC);
    setSession({ isActive: true, endReason: null });
  }

  const stopSound = () => setSession({ isActive: false, endReason: null });

  return { isActive, isPaused, remainingSec, endReason, startSound, stopSound };
}
