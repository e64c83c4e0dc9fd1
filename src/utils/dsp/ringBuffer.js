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

  /** Returns a copy of the kept values, oldest first. */
  function getValues() {
    if (totalCount <= capacity) return values.slice(0, totalCount);
    const oldestIndex = totalCount % capacity;
    const orderedValues = new Float64Array(capacity);
    orderedValues.set(values.subarray(oldestIndex));
    orderedValues.set(values.subarray(0, oldestIndex), capacity - oldestIndex);
    return orderedValues;
  }

  return { addValue, sumLast, getValues };
}
