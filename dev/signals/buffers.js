/** Returns `samples` as consecutive views of `bufferLength`. The last may be shorter. */
export function splitSamples(samples, bufferLength) {
  return Array.from({ length: Math.ceil(samples.length / bufferLength) }, (_, index) =>
    samples.subarray(index * bufferLength, (index + 1) * bufferLength),
  );
}
