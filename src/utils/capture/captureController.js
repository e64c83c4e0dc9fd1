import { FULL_SCALE_DB } from '../dsp/constants';
import { createStreamMonitor } from '../dsp/streamMonitor';
import { lockAcquired, lockReleased } from '../store/captureLockSlice';
import { createTaskQueue } from '../taskQueue';
import { createWatchdog } from './watchdog';

const STALL_TIMEOUT_MS = 1500;
const START_TIMEOUT_MS = 5000;
// Android may report "active" only just after its permission dialog has resolved.
const FOREGROUND_TIMEOUT_MS = 1500;
const LIVE_STATE_INTERVAL_SEC = 0.1;
const KEEP_AWAKE_TAG = 'capture';

/** Returns `addBuffer`, which feeds one analyzer and reports its state ten times a second. */
function createBufferPipeline({ createAnalyzer, allowsDigitalSilence, onLiveState }, endCapture) {
  const streamMonitor = createStreamMonitor({ allowsDigitalSilence });
  let analyzer = null;
  let unreportedSampleCount = 0;

  return function addBuffer({ samples, sampleRateHz }) {
    const fault = streamMonitor.findFault({ samples, sampleRateHz });
    if (fault) return endCapture({ interruptionReason: fault });

    analyzer ??= createAnalyzer({ sampleRateHz, fullScaleDb: FULL_SCALE_DB });
    analyzer.addSamples(samples);

    const intervalSampleCount = Math.round(sampleRateHz * LIVE_STATE_INTERVAL_SEC);
    unreportedSampleCount += samples.length;
    if (unreportedSampleCount < intervalSampleCount) return;
    unreportedSampleCount %= intervalSampleCount;

    const liveState = analyzer.getLiveState();
    onLiveState(liveState);
    if (liveState.isComplete) endCapture({ result: analyzer.getResult() });
  };
}

/**
 * Runs one capture at a time, for useCapture. A capture holds the lock, the microphone stream
 * and keep-awake, and every way that it can end goes through `endCapture`.
 */
export function createCaptureController({ services, dispatch }) {
  const { audioSource, appState, clock, haptics, keepAwake } = services;
  // Opening and closing the stream never overlap, however slow either is.
  const enqueueTask = createTaskQueue();
  let endActiveCapture = null;

  async function closeStream({ interruptionReason, result }) {
    // The source releases its stream even when it rejects.
    await Promise.allSettled([audioSource.stop()]);
    // The haptic follows the stop, because iOS mutes haptics while it records.
    if (interruptionReason || result?.errorCode) haptics.notifyWarning();
    else if (result) haptics.notifySuccess();
  }

  /**
   * Starts a capture and returns the function that stops it. `onEnd` is called once, with
   * `{ result }`, `{ interruptionReason }` or, after a stop, `{}`.
   */
  function startCapture({ ownerId, onEnd, ...pipelineOptions }) {
    endActiveCapture?.({});
    const requestedAtMs = clock.now();
    let hasEnded = false;
    let isAwaitingForeground = appState.getStatus() === 'background';
    const addBuffer = createBufferPipeline(pipelineOptions, endCapture);
    const watchdog = createWatchdog(clock, (interruptionReason) =>
      endCapture({ interruptionReason }),
    );

    function receiveBuffer(buffer) {
      if (hasEnded) return;
      watchdog.restartTimeout(STALL_TIMEOUT_MS, 'stalled');
      try {
        addBuffer(buffer);
      } catch {
        endCapture({ interruptionReason: 'analysisFailed' });
      }
    }

    async function openStream() {
      if (hasEnded) return;
      await audioSource.start({ onBuffer: receiveBuffer });
      if (!hasEnded) watchdog.restartTimeout(STALL_TIMEOUT_MS, 'stalled');
    }

    function enqueueStart() {
      watchdog.restartTimeout(START_TIMEOUT_MS, 'startFailed');
      // A start can fail while the system still closes the previous stream, so it is tried twice.
      enqueueTask(() => openStream().catch(openStream)).catch(() =>
        endCapture({ interruptionReason: 'startFailed' }),
      );
    }

    // "inactive" (the control centre, a notification shade) never ends a capture.
    function receiveAppStatus(status) {
      // Timers pause in the background, so the watchdog alone cannot tell how long that lasted.
      const isOverdue = isAwaitingForeground && clock.now() - requestedAtMs > FOREGROUND_TIMEOUT_MS;
      if (status === 'background' || isOverdue) {
        endCapture({ interruptionReason: 'background' });
      } else if (isAwaitingForeground) {
        isAwaitingForeground = false;
        enqueueStart();
      }
    }

    function endCapture(outcome) {
      if (hasEnded) return;
      hasEnded = true;
      endActiveCapture = null;
      watchdog.cancelTimeout();
      unsubscribeAppState();
      keepAwake.deactivate(KEEP_AWAKE_TAG);
      dispatch(lockReleased());
      enqueueTask(() => closeStream(outcome));
      onEnd(outcome);
    }

    const unsubscribeAppState = appState.subscribe(receiveAppStatus);
    endActiveCapture = endCapture;
    dispatch(lockAcquired(ownerId));
    keepAwake.activate(KEEP_AWAKE_TAG);
    if (isAwaitingForeground) watchdog.restartTimeout(FOREGROUND_TIMEOUT_MS, 'background');
    else enqueueStart();

    return () => endCapture({});
  }

  return { startCapture };
}
