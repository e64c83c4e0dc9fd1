import * as fc from 'fast-check';
import { getPlanLayout, getPlanSize } from './surfacePlan';
import { getSurfaceOutline, getZone } from './surfaceZones';

const SIZE = { width: 300, height: 200 };
const coordinate = fc.double({ min: -5, max: 5, noNaN: true });

function createMap(positions) {
  return { mode: 'tracked', surface: 'window', spots: positions.map((position) => ({ position })) };
}

test('the plan of a wide window leaves the rest of a tall view free', () => {
  expect(getPlanSize(createMap([]), { width: 392, height: 600 })).toEqual({
    width: 392,
    height: 292,
  });
});

test('every spot is drawn inside the plan', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }), (positions) => {
      const points = positions.map(getPlanLayout(createMap(positions), SIZE).getPoint);
      expect(points.every(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height)).toBe(
        true,
      );
    }),
  );
});

test('a tap on the top left corner of the drawn window is that corner', () => {
  const { frame, getPosition } = getPlanLayout({ mode: 'tap', surface: 'window', spots: [] }, SIZE);
  expect(getPosition(frame)).toEqual([expect.closeTo(-0.85), expect.closeTo(0.6), 0]);
});

test.each([
  [[1.6, -1.1], 'bottomRight'],
  [[0.85, 0], 'top'],
  [[0.1, -0.6], 'left'],
  [[0.85, -0.6], 'middle'],
])('%j on a window swept from its top left corner is in zone %s', (position, expectedZone) => {
  const outline = getSurfaceOutline(
    createMap([
      [0, 0],
      [1.7, -1.2],
    ]),
  );
  expect(getZone(position, outline)).toBe(expectedZone);
});

test('spots along one line name no corner or edge', () => {
  const outline = getSurfaceOutline(
    createMap([
      [0, 0],
      [1.7, -0.1],
    ]),
  );
  expect(getZone([1.7, -0.1], outline)).toBeNull();
});
