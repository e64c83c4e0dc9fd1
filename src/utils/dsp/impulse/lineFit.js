import { getMean } from '../../statistics';

/** Returns the least-squares `{ slope, intercept }` of two or more `values` against their index. */
export function fitLine(values) {
  const meanIndex = (values.length - 1) / 2;
  let covariance = 0;
  let variance = 0;
  values.forEach((value, index) => {
    covariance += (index - meanIndex) * value;
    variance += (index - meanIndex) ** 2;
  });
  const slope = covariance / variance;
  return { slope, intercept: getMean(values) - slope * meanIndex };
}
