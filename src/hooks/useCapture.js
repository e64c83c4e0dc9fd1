import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';

import { createValueStore } from '../utils/valueStore';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

export const CaptureControllerContext = createContext(null);

const IDLE_STATE = { isRunning: false, interruptionReason: null };

/**
 * The only way to use the microphone. `ownerId` ("feature" or "feature:detail") names the holder
 * of the measurement lock. Unmounting stops the capture.
 *
 * `startCapture({ createAnalyzer, onComplete, onLiveState, allowsDigitalSilence })` asks for
 * permission if needed and restarts a running capture. `status` is "idle", "running",
 * "interrupted" (see `interruptionReason`) or "denied". Read `liveStore` with useLiveState.
 */
export function useCapture(ownerId) {
  const { audioSource } = useServices();
  const controller = useContext(CaptureControllerContext);
  const { status: permissionStatus, requestPermission } = usePermission(audioSource);
  const [{ isRunning, interruptionReason }, setState] = useState(IDLE_STATE);
  const [liveStore] = useState(() => createValueStore(null));
  const cancelRef = useRef(null);

  const stopCapture = useCallback(() => {
    cancelRef.current?.();
    cancelRef.current = null;
  }, []);

  const startCapture = useCallback(
    async ({ onComplete, onLiveState, ...options }) => {
      stopCapture();
      let isCancelled = false;
      cancelRef.current = () => {
        isCancelled = true;
      };
      const isGranted = await requestPermission();
      if (isCancelled || !isGranted) return;

      liveStore.setValue(null);
      cancelRef.current = controller.startCapture({
        ...options,
        ownerId,
        onLiveState(liveState) {
          liveStore.setValue(liveState);
          onLiveState?.(liveState);
        },
        onEnd(outcome) {
          setState({ isRunning: false, interruptionReason: outcome.interruptionReason ?? null });
          if (outcome.result) onComplete?.(outcome.result);
        },
      });
      setState({ isRunning: true, interruptionReason: null });
    },
    [controller, liveStore, ownerId, requestPermission, stopCapture],
  );

  useEffect(() => stopCapture, [stopCapture]);

  const status = getStatus({ isRunning, interruptionReason, permissionStatus });
  return { status, interruptionReason, liveStore, startCapture, stopCapture };
}

function getStatus({ isRunning, interruptionReason, permissionStatus }) {
  if (isRunning) return 'running';
  if (permissionStatus === 'denied') return 'denied';
  return interruptionReason ? 'interrupted' : 'idle';
}

/**
 * Returns the analyzer's latest live state, or null before the first. Only the calling component
 * re-renders; a `selectValue` that returns a primitive re-renders it only when that changes.
 */
export function useLiveState(liveStore, selectValue = (liveState) => liveState) {
  return useSyncExternalStore(liveStore.subscribe, () => selectValue(liveStore.getValue()));
}
