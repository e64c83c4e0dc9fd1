// A rotation is a row-major 3×3 matrix that takes device coordinates to those of another frame.
// Device: x to the right of the screen, y to its top, z out of it. The camera looks along -z.
// World: x east, y north, z up.
// Surface: x to the right and y up for someone who faces the surface, z out of it towards them.
import { getCrossProduct, getLength, scaleVector } from './vectors';

// The sine of the smallest angle between gravity and the magnetic field that gives a heading.
const MIN_FIELD_ANGLE_SINE = 0.05;
const TRANSPOSED_INDICES = [0, 3, 6, 1, 4, 7, 2, 5, 8];

/** Returns Rz(alpha)·Rx(beta)·Ry(gamma) for angles in radians. */
export function getRotationFromAngles({ alpha, beta, gamma }) {
  const cosA = Math.cos(alpha);
  const cosB = Math.cos(beta);
  const cosG = Math.cos(gamma);
  const sinA = Math.sin(alpha);
  const sinB = Math.sin(beta);
  const sinG = Math.sin(gamma);
  // prettier-ignore
  return [
    cosA * cosG - sinA * sinB * sinG, -sinA * cosB, cosA * sinG + sinA * sinB * cosG,
    sinA * cosG + cosA * sinB * sinG, cosA * cosB, sinA * sinG - cosA * sinB * cosG,
    -cosB * sinG, sinB, cosB * cosG,
  ];
}

/**
 * Returns the device-to-world rotation from the `up` direction and the `magneticField`, both in
 * device coordinates, or null if they are parallel or zero.
 */
export function getRotationFromCompass({ up, magneticField }) {
  const east = getCrossProduct(magneticField, up);
  const eastLength = getLength(east);
  if (!(eastLength > MIN_FIELD_ANGLE_SINE * getLength(magneticField) * getLength(up))) return null;
  const unitEast = scaleVector(east, 1 / eastLength);
  const unitUp = scaleVector(up, 1 / getLength(up));
  return [...unitEast, ...getCrossProduct(unitUp, unitEast), ...unitUp];
}

export function rotateVector(rotation, [x, y, z]) {
  return [
    rotation[0] * x + rotation[1] * y + rotation[2] * z,
    rotation[3] * x + rotation[4] * y + rotation[5] * z,
    rotation[6] * x + rotation[7] * y + rotation[8] * z,
  ];
}

export function invertRotation(rotation) {
  return TRANSPOSED_INDICES.map((index) => rotation[index]);
}

/** Returns the rotation that applies `inner`, then `outer`. */
export function multiplyRotations(outer, inner) {
  const product = [];
  for (let rowStart = 0; rowStart < 9; rowStart += 3) {
    for (let column = 0; column < 3; column++) {
      product.push(
        outer[rowStart] * inner[column] +
          outer[rowStart + 1] * inner[column + 3] +
          outer[rowStart + 2] * inner[column + 6],
      );
    }
  }
  return product;
}

/**
 * Returns the world-to-surface rotation of the vertical surface that the camera faces. It uses the
 * camera's axis, since an upright phone is at gimbal lock and alpha alone is not a heading.
 */
export function getSurfaceFrame(deviceToWorld) {
  const normalAngleRad = Math.atan2(deviceToWorld[5], deviceToWorld[2]);
  const [cos, sin] = [Math.cos(normalAngleRad), Math.sin(normalAngleRad)];
  return [-sin, cos, 0, 0, 0, 1, cos, sin, 0];
}
