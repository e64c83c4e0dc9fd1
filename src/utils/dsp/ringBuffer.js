/** Keeps the last `capacity` numbers in constant memory. */
export function createRingBuffer(capacity) {
  const values = new Float64Array(capacity);
  let totalCount = 0;

  function addValue(value) {
    values[totalCount++ % capacity] = value;
  }

  /** Returns the sum of the last `count` values, or of all if there are fewer. */
  function sumLast(count) {
    const endIndex = totalCount;
    let sum = 0;
    for (let index = Math.max(endIndex - count, 0); index < endIndex; index++) {
      sum += values[index % capacity];
    }
    return sum;
  }

  return { addValue, sumLast };
}
