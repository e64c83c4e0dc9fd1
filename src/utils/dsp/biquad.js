/**
 * Returns a filter that runs `sections` in series and keeps its state between calls.
 * A section is `{ b0, b1, b2, a1, a2 }`, normalised so that a0 is 1.
 */
export function createBiquadCascade(sections) {
  const states = sections.map(() => new Float64Array(2));

  /** Filters `input` into `output` and returns `output`. The two may be the same array. */
  function filterSamples(input, output = new Float64Array(input.length)) {
    sections.forEach((section, index) => {
      filterSection(section, states[index], index === 0 ? input : output, output, input.length);
    });
    return output;
  }

  return { filterSamples };
}

// Transposed direct form II.
function filterSection({ b0, b1, b2, a1, a2 }, state, input, output, sampleCount) {
  let delay1 = state[0];
  let delay2 = state[1];
  for (let index = 0; index < sampleCount; index++) {
    const sample = input[index];
    const filtered = b0 * sample + delay1;
    delay1 = b1 * sample - a1 * filtered + delay2;
    delay2 = b2 * sample - a2 * filtered;
    output[index] = filtered;
  }
  state[0] = delay1;
  state[1] = delay2;
}

/** Returns the magnitude response of `sections` at `frequencyHz`. */
export function getCascadeGain(sections, frequencyHz, sampleRateHz) {
  const angle = (2 * Math.PI * frequencyHz) / sampleRateHz;
  const getMagnitude = (c0, c1, c2) =>
    Math.hypot((c0 + c2) * Math.cos(angle) + c1, (c0 - c2) * Math.sin(angle));
  return sections.reduce(
    (gain, { b0, b1, b2, a1, a2 }) => (gain * getMagnitude(b0, b1, b2)) / getMagnitude(1, a1, a2),
    1,
  );
}

/**
 * Returns the `order` sections of a Butterworth band-pass that is 3 dB down at `lowHz` and
 * `highHz`. Each skirt falls by 6 dB an octave per order.
 */
export function designBandPass({ sampleRateHz, lowHz, highHz, order = 3 }) {
  const warpedLow = Math.tan((Math.PI * lowHz) / sampleRateHz);
  const warpedHigh = Math.tan((Math.PI * highHz) / sampleRateHz);
  const bandwidth = warpedHigh - warpedLow;
  const centreSquared = warpedLow * warpedHigh;

  // The bilinear transform of bandwidth·s / (s² + linear·s + constant).
  function createSection(linear, constant) {
    const a0 = 1 + linear + constant;
    return {
      b0: bandwidth / a0,
      b1: 0,
      b2: -bandwidth / a0,
      a1: (2 * (constant - 1)) / a0,
      a2: (1 - linear + constant) / a0,
    };
  }

  const sections = order % 2 === 1 ? [createSection(bandwidth, centreSquared)] : [];
  for (let pairIndex = 0; pairIndex < Math.floor(order / 2); pairIndex++) {
    // A low-pass pole p maps to the roots h ± sqrt(h² − centre²), where h = p·bandwidth / 2.
    const poleAngle = (Math.PI * (2 * pairIndex + 1)) / (2 * order);
    const halfReal = (-Math.sin(poleAngle) * bandwidth) / 2;
    const halfImaginary = (Math.cos(poleAngle) * bandwidth) / 2;
    const squareReal = halfReal ** 2 - halfImaginary ** 2 - centreSquared;
    const squareImaginary = 2 * halfReal * halfImaginary;
    const rootMagnitude = Math.sqrt(Math.hypot(squareReal, squareImaginary));
    const rootAngle = Math.atan2(squareImaginary, squareReal) / 2;
    for (const sign of [1, -1]) {
      const real = halfReal + sign * rootMagnitude * Math.cos(rootAngle);
      const imaginary = halfImaginary + sign * rootMagnitude * Math.sin(rootAngle);
      sections.push(createSection(-2 * real, real ** 2 + imaginary ** 2));
    }
  }
  return sections;
}
