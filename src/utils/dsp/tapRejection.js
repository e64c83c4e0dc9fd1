import { LEAD_IN_SEC } from './constants';

/**
 * Wraps a meter `analyzer` to keep taps on the screen out of its figures. It discards LEAD_IN_SEC
 * of input after the start and after `reset`. `getStateBeforeTap` returns the last live state that
 * is LEAD_IN_SEC old, or null, because the tap on Stop is heard before the run ends.
 */
export function rejectTaps(analyzer, { sampleRateHz }) {
  const leadInLength = Math.round(LEAD_IN_SEC * sampleRateHz);
  let receivedLength = 0;
  let snapshots = [];

  function addSamples(samples) {
    analyzer.addSamples(samples.subarray(Math.max(leadInLength - receivedLength, 0)));
    receivedLength += samples.length;
  }

  function isBeforeTap(snapshot) {
    return snapshot !== undefined && receivedLength - snapshot.receivedLength >= leadInLength;
  }

  function getLiveState() {
    const liveState = analyzer.getLiveState();
    snapshots.push({ receivedLength, liveState });
    while (isBeforeTap(snapshots[1])) snapshots.shift();
    return liveState;
  }

  function reset() {
    analyzer.reset();
    receivedLength = 0;
    snapshots = [];
  }

  return {
    addSamples,
    getLiveState,
    reset,
    getStateBeforeTap: () => (isBeforeTap(snapshots[0]) ? snapshots[0].liveState : null),
  };
}
