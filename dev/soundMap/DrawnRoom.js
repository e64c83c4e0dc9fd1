import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';

import { projectPoints } from '../../src/utils/geometry/projection';
import { TYPICAL_SURFACE_SIZES } from '../../src/utils/geometry/surfaceZones';

const WALL_COLOR = '#7C776E';
// The projection does not clip, so the drawing keeps this distance from the surface.
const MIN_CAMERA_DISTANCE_M = 0.4;
const FRAME_WIDTH_M = 0.03;
const BUILDING_HEIGHT_RATIOS = [0.36, 0.48, 0.26, 0.26, 0.42, 0.27, 0.54, 0.54];

/** Returns rectangles on the surface as [left, bottom, right, top, colour], back to front. */
function getRectangles(surface) {
  const { widthM, heightM } = TYPICAL_SURFACE_SIZES[surface];
  const [right, top] = [widthM / 2, heightM / 2];
  const fillSurface = (marginM, color) => [
    -right - marginM,
    -top - marginM,
    right + marginM,
    top + marginM,
    color,
  ];
  const frame = fillSurface(FRAME_WIDTH_M, '#44423F');
  if (surface === 'door') {
    return [
      frame,
      fillSurface(-0.01, '#9A7B58'),
      [right - 0.2, -0.08, right - 0.06, -0.05, '#D8D5CD'],
    ];
  }
  if (surface !== 'window') {
    return [frame, fillSurface(0.02, '#918B80'), [0.4, 0.25 - top, 0.47, 0.37 - top, '#E4E1D9']];
  }
  const buildingWidthM = widthM / BUILDING_HEIGHT_RATIOS.length;
  const buildings = BUILDING_HEIGHT_RATIOS.map((ratio, index) => {
    const left = index * buildingWidthM - right;
    return [
      left,
      -top,
      Math.min(left + buildingWidthM + 0.005, right),
      ratio * heightM - top,
      '#7D9099',
    ];
  });
  return [frame, fillSurface(0, '#A1B5BD'), ...buildings, [-0.02, -top, 0.02, top, '#44423F']];
}

/** What a camera at the pose in `poseStore` would see of a plain room's `surface`. */
export function DrawnRoom({ surface, poseStore, style }) {
  const { position, rotation } = useSyncExternalStore(poseStore.subscribe, poseStore.getValue);
  const pose = {
    position: [position[0], position[1], Math.max(position[2], MIN_CAMERA_DISTANCE_M)],
    rotation,
  };
  const polygons = getRectangles(surface).map(([left, bottom, right, top, color]) => {
    const corners = [
      [left, bottom, 0],
      [right, bottom, 0],
      [right, top, 0],
      [left, top, 0],
    ];
    return { color, points: projectPoints(corners, pose, style) };
  });
  return (
    <View aria-hidden style={style}>
      <Svg width={style.width} height={style.height}>
        <Rect width="100%" height="100%" fill={WALL_COLOR} />
        {polygons.map(({ color, points }, index) =>
          points.includes(null) ? null : (
            <Polygon
              key={index}
              fill={color}
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            />
          ),
        )}
      </Svg>
    </View>
  );
}
