/** Returns a seeded generator (Mulberry32), so that every synthetic signal is reproducible. */
export function createRandom(seed) {
  let state = seed >>> 0;

  function getUniform(minimum = 0, maximum = 1) {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return minimum + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  function getGaussian() {
    return Math.sqrt(-2 * Math.log(1 - getUniform())) * Math.cos(2 * Math.PI * getUniform());
  }

  function getExponential(mean) {
    return -mean * Math.log(1 - getUniform());
  }

  function pickItem(items) {
    return items[Math.floor(getUniform(0, items.length))];
  }

  return { getUniform, getGaussian, getExponential, pickItem };
}
