import { clampValue } from '../statistics';
import { rotateVector } from './orientation';
import { getBounds } from './surfaceZones';
import { addVectors, ZERO_VECTOR } from './vectors';

// expo-camera reports no field of view. A 26 mm equivalent lens, usual on phones, sees 67° along
// the long side of its frame, and a preview that fills a portrait screen keeps that side whole.
const HALF_VERTICAL_FIELD_OF_VIEW_TANGENT = Math.tan(((67 / 2) * Math.PI) / 180);
const NEAR_PLANE_M = 0.1;
// The cosine of the widest angle between a marking ray and the surface's normal.
const MIN_INCIDENCE_COSINE = Math.cos((65 * Math.PI) / 180);
// Where the compass mode asks the user to stand, and how far back a room lets them.
export const STANDING_DISTANCE_M = 2;
const VIEWING_RANGE_M = [1, 4];
// The share of the view's width and height that a surface takes when it "fills the view".
const FILLED_WIDTH_RATIO = 0.8;
const FILLED_HEIGHT_RATIO = 0.42;

function getFocalLength(viewport) {
  return viewport.height / 2 / HALF_VERTICAL_FIELD_OF_VIEW_TANGENT;
}

/**
 * Returns the screen position `{ x, y }` of each of `points` for a camera `pose`, or null for a
 * point that is behind the camera. It runs on every frame, so the rotation is written out.
 */
export function projectPoints(points, { position, rotation }, viewport) {
  const focalLength = getFocalLength(viewport);
  const [rightX, upX, backX, rightY, upY, backY, rightZ, upZ, backZ] = rotation;
  return points.map((point) => {
    const x = point[0] - position[0];
    const y = point[1] - position[1];
    const z = point[2] - position[2];
    const depthM = -(backX * x + backY * y + backZ * z);
    if (depthM < NEAR_PLANE_M) return null;
    const scale = focalLength / depthM;
    return {
      x: viewport.width / 2 + scale * (rightX * x + rightY * y + rightZ * z),
      y: viewport.height / 2 - scale * (upX * x + upY * y + upZ * z),
    };
  });
}

/** Returns the point of the surface in the middle of the view, or null if the camera looks away. */
export function getAimedPoint({ position, rotation }) {
  const direction = rotateVector(rotation, [0, 0, -1]);
  if (-direction[2] < MIN_INCIDENCE_COSINE) return null;
  const [x, y] = addVectors(position, direction, position[2] / -direction[2]);
  return [x, y, 0];
}

/**
 * Returns the `target` and `distanceM` on which to re-centre the camera for a `map`: where its spots
 * were marked from, or for a tracked sweep, the distance at which they fill the `viewport`.
 */
export function getDefaultView({ mode, spots }, viewport) {
  if (mode !== 'tracked') return { target: ZERO_VECTOR, distanceM: STANDING_DISTANCE_M };
  const { centre, widthM, heightM } = getBounds(spots.map(({ position }) => position));
  const metresPerPoint = Math.max(
    widthM / (FILLED_WIDTH_RATIO * viewport.width),
    heightM / (FILLED_HEIGHT_RATIO * viewport.height),
  );
  const distanceM = clampValue(getFocalLength(viewport) * metresPerPoint, ...VIEWING_RANGE_M);
  return { target: centre, distanceM };
}
