/** Returns whether `metric` is within its limits. A value of null or NaN misses any limit. */
export function isTargetMet({ value, minimum, maximum }) {
  if (minimum === undefined && maximum === undefined) return true;
  return (
    Number.isFinite(value) && value >= (minimum ?? -Infinity) && value <= (maximum ?? Infinity)
  );
}

function formatValue(value, unit = '') {
  if (!Number.isFinite(value)) return String(value);
  if (unit === '%') return `${Number((100 * value).toFixed(1))}%`;
  return `${Number.isInteger(value) ? value : Number(value.toPrecision(3))} ${unit}`.trim();
}

function formatTarget({ minimum, maximum, unit }) {
  const limits = [];
  if (minimum !== undefined) limits.push(`>= ${formatValue(minimum, unit)}`);
  if (maximum !== undefined) limits.push(`<= ${formatValue(maximum, unit)}`);
  return limits.join(', ');
}

/** Returns `metrics` as a text table of label, value, target and outcome. */
export function formatMetricTable(metrics) {
  const rows = metrics.map((metric) => {
    const target = formatTarget(metric);
    const outcome = isTargetMet(metric) ? 'pass' : 'FAIL';
    return [metric.label, formatValue(metric.value, metric.unit), target, target && outcome];
  });
  const getWidth = (columnIndex) => Math.max(...rows.map((row) => row[columnIndex].length));
  const formatRow = (row) => row.map((cell, index) => cell.padEnd(getWidth(index))).join('  ');
  return rows.map((row) => `  ${formatRow(row)}`.trimEnd()).join('\n');
}

/** Prints `missedTargets` and sets exit code 1, unless there are none. */
export function reportMissedTargets(missedTargets) {
  if (missedTargets.length === 0) return;
  console.error(`Missed targets: ${missedTargets.join(', ')}`);
  process.exitCode = 1;
}

/** Returns the share of `items` that match `predicate`, from 0 to 1. */
export function getRate(items, predicate) {
  return items.filter(predicate).length / items.length;
}
