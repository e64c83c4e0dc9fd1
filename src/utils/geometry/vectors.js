// A vector is an array [x, y, z].

export const ZERO_VECTOR = [0, 0, 0];

/** Returns `a + scale * b`. */
export function addVectors(a, b, scale = 1) {
  return [a[0] + scale * b[0], a[1] + scale * b[1], a[2] + scale * b[2]];
}

export function subtractVectors(a, b) {
  return addVectors(a, b, -1);
}

export function scaleVector(vector, scale) {
  return addVectors(ZERO_VECTOR, vector, scale);
}

/** Returns the point at `fraction` of the way from `a` to `b`. */
export function interpolateVectors(a, b, fraction) {
  return addVectors(a, subtractVectors(b, a), fraction);
}

export function getCrossProduct(a, b) {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getLength(vector) {
  return Math.sqrt(vector[0] ** 2 + vector[1] ** 2 + vector[2] ** 2);
}

/** Returns the distance between two points along the surface, which is the x-y plane. */
export function getPlanarDistanceM(a, b) {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}
