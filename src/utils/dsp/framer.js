/**
 * Turns buffers of any length into frames of `frameLength` samples that start `hopLength` apart
 * (at most `frameLength`). `onFrame` gets the same Float32Array each time and must not change it.
 */
export function createFramer({ frameLength, hopLength = frameLength, onFrame }) {
  const frame = new Float32Array(frameLength);
  let fillLength = 0;

  function addSamples(samples) {
    let startIndex = 0;
    while (startIndex < samples.length) {
      const copyLength = Math.min(frameLength - fillLength, samples.length - startIndex);
      frame.set(samples.subarray(startIndex, startIndex + copyLength), fillLength);
      startIndex += copyLength;
      fillLength += copyLength;
      if (fillLength === frameLength) {
        onFrame(frame);
        frame.set(frame.subarray(hopLength));
        fillLength -= hopLength;
      }
    }
  }

  return { addSamples };
}
