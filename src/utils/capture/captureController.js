import { FULL_SCALE_DB } from '../dsp/constants';
import { createStreamMonitor } from '../dsp/streamMonitor';
import { lockAcquired, lockReleased } from '../store/captureLockSlice';
import { createTaskQueue } from '../taskQueue';

const STALL_TIMEOUT_MS = 1500;
const START_TIMEOUT_MS = 5000;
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

  /**
   * Starts a capture and returns the function that stops it. `onEnd` is called once, with
   * `{ result }`, `{ interruptionReason }` or, after a stop, `{}`.
   */
  function startCapture({ ownerId, onEnd, ...pipelineOptions }) {
    endActiveCapture?.({});
    let hasEnded = false;
    let timeoutId = null;
    const addBuffer = createBufferPipeline(pipelineOptions, endCapture);

    function restartTimeout(timeoutMs) {
      clock.clearTimeout(timeoutId);
      timeoutId = clock.setTimeout(() => endCapture({ interruptionReason: 'stalled' }), timeoutMs);
    }

    function receiveBuffer(buffer) {
      if (hasEnded) return;
      restartTimeout(STALL_TIMEOUT_MS);
      try {
        addBuffer(buffer);
      } catch {
        endCapture({ interruptionReason: 'analysisFailed' });
      }
    }

    async function openStream() {
      if (hasEnded) return;
      await audioSource.start({ onBuffer: receiveBuffer });
      if (!hasEnded) restartTimeout(STALL_TIMEOUT_MS);
    }

    function endCapture(outcome) {
      if (hasEnded) return;
      hasEnded = true;
      endActiveCapture = null;
      clock.clearTimeout(timeoutId);
      unsubscribeAppState();
      keepAwake.deactivate(KEEP_AWAKE_TAG);
      dispatch(lockReleased());
      // The haptic follows the stop, because iOS mutes haptics while it records.
      enqueueTask(async () => {
        await audioSource.stop();
        if (outcome.interruptionReason || outcome.result?.errorCode) haptics.notifyWarning();
        else if (outcome.result) haptics.notifySuccess();
      });
      onEnd(outcome);
    }

    // "inactive" (the control centre, a notification shade) never ends a capture.
    const unsubscribeAppState = appState.subscribe((status) => {
      if (status === 'background') endCapture({ interruptionReason: 'background' });
    });
    endActiveCapture = endCapture;
    dispatch(lockAcquired(ownerId));
    keepAwake.activate(KEEP_AWAKE_TAG);
    restartTimeout(START_TIMEOUT_MS);
    // A start can fail while the system still closes the previous stream, so it is tried twice.
    enqueueTask(() => openStream().catch(openStream)).catch(() =>
      endCapture({ interruptionReason: 'startFailed' }),
    );

    return () => endCapture({});
  }

  return { startCapture };
}
