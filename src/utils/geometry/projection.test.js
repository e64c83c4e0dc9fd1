import * as fc from 'fast-check';
import { getRotationFromAngles } from './orientation';
import { getAimedPoint, getDefaultView, projectPoints } from './projection';

const VIEWPORT = { width: 400, height: 800 };

function createPose({ yawRad = 0, pitchRad = 0, position = [0, 0, 2] } = {}) {
  return { position, rotation: getRotationFromAngles({ alpha: 0, beta: pitchRad, gamma: yawRad }) };
}

test('a point above and to the right of the axis is drawn there', () => {
  const [{ x, y }] = projectPoints([[0.5, 0.5, 0]], createPose(), VIEWPORT);
  expect([x, y]).toEqual([expect.closeTo(351.1, 0), expect.closeTo(248.9, 0)]);
});

test('turning to the left moves a marker to the right', () => {
  const [{ x }] = projectPoints([[0, 0, 0]], createPose({ yawRad: 0.2 }), VIEWPORT);
  expect(x).toBeGreaterThan(VIEWPORT.width / 2);
});

test('a point behind the camera is not drawn', () => {
  expect(projectPoints([[0, 0, 0]], createPose({ yawRad: Math.PI }), VIEWPORT)).toEqual([null]);
});

test('the aimed point is drawn at the centre of the view', () => {
  const angle = fc.double({ min: -0.7, max: 0.7, noNaN: true });
  fc.assert(
    fc.property(angle, angle, (yawRad, pitchRad) => {
      const pose = createPose({ yawRad, pitchRad });
      expect(projectPoints([getAimedPoint(pose)], pose, VIEWPORT)).toEqual([
        { x: expect.closeTo(200), y: expect.closeTo(400) },
      ]);
    }),
  );
});

test('a camera that looks along the surface aims at nothing', () => {
  expect(getAimedPoint(createPose({ yawRad: Math.PI / 2 }))).toBeNull();
});

test('the default view of a tracked map shows every spot', () => {
  const positions = [
    [0, 0, 0],
    [1.7, -1.2, 0],
  ];
  const { target, distanceM } = getDefaultView(
    { mode: 'tracked', spots: positions.map((position) => ({ position })) },
    VIEWPORT,
  );
  const points = projectPoints(
    positions,
    createPose({ position: [target[0], target[1], distanceM] }),
    VIEWPORT,
  );
  expect(points.map(({ x }) => x)).toEqual([expect.closeTo(40), expect.closeTo(360)]);
});
