/**
 * Returns the least-squares `{ slope, intercept }` of two or more `values` against their index.
 * `weights` has one weight for each value, and defaults to equal weights.
 */
export function fitLine(values, weights = values.map(() => 1)) {
  let weightSum = 0;
  let indexSum = 0;
  let valueSum = 0;
  let squareSum = 0;
  let productSum = 0;
  for (let index = 0; index < values.length; index++) {
    const weight = weights[index];
    weightSum += weight;
    indexSum += weight * index;
    valueSum += weight * values[index];
    squareSum += weight * index * index;
    productSum += weight * index * values[index];
  }
  const slope =
    (weightSum * productSum - indexSum * valueSum) / (weightSum * squareSum - indexSum ** 2);
  return { slope, intercept: (valueSum - slope * indexSum) / weightSum };
}
