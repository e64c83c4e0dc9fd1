// Loops over Float64Arrays. They avoid callbacks, which cost Hermes several times the arithmetic.

const MIN_SPREAD = 0.01;

/** Returns the sum of `first[i]·second[i]` for i from `startIndex` up to `endIndex`. */
export function sumProducts(first, second, startIndex, endIndex) {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) sum += first[index] * second[index];
  return sum;
}

/** Subtracts the mean from `values` in place, and returns it. */
export function removeMean(values) {
  const { length } = values;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += values[index];
  const mean = sum / length;
  for (let index = 0; index < length; index++) values[index] -= mean;
  return mean;
}

/** Returns `first[i] − second[i]` for every element of `first`. */
export function subtractSeries(first, second) {
  const differences = new Float64Array(first.length);
  for (let index = 0, { length } = first; index < length; index++) {
    differences[index] = first[index] - second[index];
  }
  return differences;
}

/** Returns, for each of `values`, the mean of those within `radius` of it. */
export function getMovingMeans(values, radius) {
  const { length } = values;
  const means = new Float64Array(length);
  let sum = 0;
  let count = 0;
  for (; count < radius; count++) sum += values[count];
  for (let index = 0; index < length; index++) {
    if (index + radius < length) {
      sum += values[index + radius];
      count++;
    }
    if (index > radius) {
      sum -= values[index - radius - 1];
      count--;
    }
    means[index] = sum / count;
  }
  return means;
}

/** Returns each of `values` minus the value `lag` before it. */
export function getDifferences(values, lag) {
  return subtractSeries(values.subarray(lag), values);
}

/** Returns the logarithm of the RMS of zero-mean `values`, and their compressed skewness. */
export function getMoments(values) {
  const { length } = values;
  let squareSum = 0;
  let cubeSum = 0;
  for (let index = 0; index < length; index++) {
    const value = values[index];
    const square = value * value;
    squareSum += square;
    cubeSum += square * value;
  }
  const spread = Math.sqrt(squareSum / length) + MIN_SPREAD;
  return { logSpread: Math.log(spread), skewness: Math.asinh(cubeSum / length / spread ** 3) };
}

/** Returns the logarithm of the mean absolute change of `values` over `lag` steps. */
export function getLogChange(values, lag) {
  const { length } = values;
  let sum = 0;
  for (let index = lag; index < length; index++) {
    const change = values[index] - values[index - lag];
    sum += change < 0 ? -change : change;
  }
  return Math.log(sum / (length - lag) + MIN_SPREAD);
}

/** Returns the correlation coefficient of two zero-mean series of one length. */
export function getCorrelation(first, second) {
  const { length } = first;
  let firstEnergy = 0;
  let secondEnergy = 0;
  let productSum = 0;
  for (let index = 0; index < length; index++) {
    const firstValue = first[index];
    const secondValue = second[index];
    firstEnergy += firstValue * firstValue;
    secondEnergy += secondValue * secondValue;
    productSum += firstValue * secondValue;
  }
  return productSum / (Math.sqrt(firstEnergy * secondEnergy) + MIN_SPREAD);
}

export function getMaximum(values) {
  return values[findMaxIndex(values)];
}

export function findMaxIndex(values) {
  let maxIndex = 0;
  for (let index = 1, { length } = values; index < length; index++) {
    if (values[index] > values[maxIndex]) maxIndex = index;
  }
  return maxIndex;
}
