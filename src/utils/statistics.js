export function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values) {
  return sumValues(values) / values.length;
}

/** Returns the linearly interpolated `percent` (0 to 100) percentile of non-empty `values`. */
export function getPercentile(values, percent) {
  const sortedValues = Float64Array.from(values).sort();
  const position = (percent / 100) * (sortedValues.length - 1);
  const lowerValue = sortedValues[Math.floor(position)];
  const upperValue = sortedValues[Math.ceil(position)];
  return lowerValue + (upperValue - lowerValue) * (position % 1);
}

export function getMedian(values) {
  return getPercentile(values, 50);
}
