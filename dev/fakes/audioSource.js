import { throwInjectedFailure, waitForDelay } from './faults';
import { createFakePermission } from './permission';

const BUFFER_DURATION_MS = 100;

/**
 * A microphone that delivers 100 ms buffers on `clock`, from the signal source that
 * `createSource({ sampleRateHz })` returns at each start. Tests steer it through `behaviour`
 * and `queueSource`.
 */
export function createFakeAudioSource({ clock, createSource, permissionAnswer }) {
  const behaviour = {
    sampleRateHz: 48000,
    startDelayMs: 0,
    startFailureCount: 0,
    stopFailureCount: 0,
    isStalled: false,
  };
  const queuedSources = [];
  // The adapter rejects a second start. Here it stays in this list, so that a test can count it.
  const openStreams = [];

  async function start({ onBuffer }) {
    await waitForDelay(clock, behaviour.startDelayMs);
    throwInjectedFailure(behaviour, 'startFailureCount');
    const source = queuedSources.shift() ?? createSource({ sampleRateHz: behaviour.sampleRateHz });
    const stream = { source, dueMs: clock.now() };

    function scheduleBuffer() {
      stream.dueMs += BUFFER_DURATION_MS;
      stream.timeoutId = clock.setTimeout(deliverBuffer, stream.dueMs - clock.now());
    }

    function deliverBuffer() {
      scheduleBuffer();
      if (behaviour.isStalled) return;
      const { sampleRateHz } = behaviour;
      const samples = stream.source.readSamples((sampleRateHz * BUFFER_DURATION_MS) / 1000);
      onBuffer({ samples, sampleRateHz });
    }

    openStreams.push(stream);
    scheduleBuffer();
  }

  // Like the adapter, it closes the stream even when it rejects.
  async function stop() {
    clock.clearTimeout(openStreams.pop()?.timeoutId);
    throwInjectedFailure(behaviour, 'stopFailureCount');
  }

  return {
    ...createFakePermission(permissionAnswer),
    start,
    stop,
    behaviour,
    /** Plays `source` in the next capture, in place of the scenario's signal. */
    queueSource: (source) => queuedSources.push(source),
    /** Plays `source` from now on in the running capture. */
    replaceSource: (source) => openStreams.forEach((stream) => Object.assign(stream, { source })),
    getOpenStreamCount: () => openStreams.length,
  };
}
