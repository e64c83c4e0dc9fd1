import * as fc from 'fast-check';
import {
  getRotationFromAngles,
  getRotationFromCompass,
  getSurfaceFrame,
  invertRotation,
  multiplyRotations,
  rotateVector,
} from './orientation';

const angle = fc.double({ min: -Math.PI, max: Math.PI, noNaN: true });
const angles = fc.record({ alpha: angle, beta: angle, gamma: angle });
const matchValues = (values) => values.map((value) => expect.closeTo(value, 6));

test('a rotation times its inverse is the identity', () => {
  fc.assert(
    fc.property(angles, (value) => {
      const rotation = getRotationFromAngles(value);
      expect(multiplyRotations(rotation, invertRotation(rotation))).toEqual(
        matchValues([1, 0, 0, 0, 1, 0, 0, 0, 1]),
      );
    }),
  );
});

test('gravity and the magnetic field give back the rotation that they were read at', () => {
  fc.assert(
    fc.property(angles, (value) => {
      const rotation = getRotationFromAngles(value);
      const readVector = (vector) => rotateVector(invertRotation(rotation), vector);
      const readings = { up: readVector([0, 0, 1]), magneticField: readVector([0, 30, -35]) };
      expect(getRotationFromCompass(readings)).toEqual(matchValues(rotation));
    }),
  );
});

test('a zero magnetic field gives no rotation', () => {
  expect(getRotationFromCompass({ up: [0, 1, 0], magneticField: [0, 0, 0] })).toBeNull();
});

test('an upright phone is square to its surface frame for any alpha and gamma', () => {
  fc.assert(
    fc.property(angle, angle, (alpha, gamma) => {
      const rotation = getRotationFromAngles({ alpha, beta: Math.PI / 2, gamma });
      expect(multiplyRotations(getSurfaceFrame(rotation), rotation)).toEqual(
        matchValues([1, 0, 0, 0, 1, 0, 0, 0, 1]),
      );
    }),
  );
});
