import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Line, Path, Polygon } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { createIsometricProjection } from '../../utils/charts/isometric';
import { PhoneMarker } from './PhoneMarker';

const WALL_HEIGHT = 0.56;

// Floor positions as [x, y] from the far corner: x runs along the window's wall, y the door's.
const PHONE_POSITIONS = {
  centre: [0.52, 0.52],
  window: [0.55, 0.14],
  neighbour: [0.14, 0.3],
  knock: [0.07, 0.34],
  clap: [0.42, 0.62],
  door: [0.14, 0.77],
};

const DESCRIPTIONS = {
  centre: 'The phone is held in the middle of the room.',
  window: 'The phone is held close to the window.',
  neighbour: 'The phone is held close to the wall shared with the neighbour.',
  knock: 'The phone is held right at the shared wall, next to the knock.',
  clap: 'The phone is in the middle of the room, a step away from the clap.',
  door: 'The phone is held close to the door.',
};

const { projectPoint, formatPoints } = createIsometricProjection({
  originX: 130,
  originY: 72,
  scale: 120,
});

const buildLeftWallPoints = (startY, endY, bottomZ, topZ) =>
  formatPoints([
    [0, startY, bottomZ],
    [0, endY, bottomZ],
    [0, endY, topZ],
    [0, startY, topZ],
  ]);

const buildRightWallPoints = (startX, endX, bottomZ, topZ) =>
  formatPoints([
    [startX, 0, bottomZ],
    [endX, 0, bottomZ],
    [endX, 0, topZ],
    [startX, 0, topZ],
  ]);

function ImpactMarker({ position, colors }) {
  const { x, y } = projectPoint(position);
  return (
    <G
      transform={`translate(${x} ${y})`}
      stroke={colors.seriesWall}
      strokeWidth={2}
      strokeLinecap="round"
    >
      <Circle r={3.5} fill={colors.seriesWall} />
      <Path d="M0-8v-5M0 8v5M-8 0h-5M8 0h5M-6-6l-3-3M6-6l3-3M-6 6l-3 3M6 6l3 3" fill="none" />
    </G>
  );
}

/**
 * An isometric room that shows where to hold the phone for `stepId`. Without a `height` it takes
 * the free height of its parent.
 */
export function RoomDrawing({ stepId = 'centre', height }) {
  const { colors } = useTheme();
  const getPartProps = (isActive) => ({
    fill: isActive ? colors.accentMuted : colors.surfaceMuted,
    stroke: isActive ? colors.accent : colors.textMuted,
    strokeWidth: isActive ? 2 : 1.25,
    strokeLinejoin: 'round',
  });
  const wallProps = {
    fill: colors.surface,
    stroke: colors.border,
    strokeWidth: 1.5,
    strokeLinejoin: 'round',
  };
  const centre = projectPoint(PHONE_POSITIONS.centre);
  const phone = projectPoint(PHONE_POSITIONS[stepId]);
  const doorHandle = projectPoint([0, 0.71, 0.2]);
  const isAwayFromCentre = stepId !== 'centre' && stepId !== 'clap';
  return (
    <View
      accessible
      role="img"
      aria-label={DESCRIPTIONS[stepId]}
      style={[styles.frame, height ? { height } : styles.flexible]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 260 196" style={StyleSheet.absoluteFill}>
        <Polygon
          {...wallProps}
          fill={colors.surfaceMuted}
          points={formatPoints([
            [0, 0],
            [1, 0],
            [1, 1],
            [0, 1],
          ])}
        />
        <Polygon {...wallProps} points={buildLeftWallPoints(0, 1, 0, WALL_HEIGHT)} />
        <Polygon {...wallProps} points={buildRightWallPoints(0, 1, 0, WALL_HEIGHT)} />
        {(stepId === 'neighbour' || stepId === 'knock') && (
          <Polygon {...getPartProps(true)} points={buildLeftWallPoints(0, 0.6, 0, WALL_HEIGHT)} />
        )}
        <Polygon
          {...getPartProps(stepId === 'door')}
          points={buildLeftWallPoints(0.67, 0.89, 0, 0.43)}
        />
        <Circle cx={doorHandle.x} cy={doorHandle.y} r={1.8} fill={colors.textMuted} />
        <Polygon
          {...getPartProps(stepId === 'window')}
          points={buildRightWallPoints(0.24, 0.52, 0.17, 0.46)}
        />
        <Polygon
          {...getPartProps(stepId === 'window')}
          points={buildRightWallPoints(0.52, 0.8, 0.17, 0.46)}
        />
        {isAwayFromCentre && (
          <G>
            <Ellipse
              cx={centre.x}
              cy={centre.y}
              rx={6}
              ry={3}
              fill={colors.textMuted}
              opacity={0.5}
            />
            <Line
              x1={centre.x}
              y1={centre.y}
              x2={phone.x}
              y2={phone.y}
              stroke={colors.textMuted}
              strokeWidth={1.5}
              strokeDasharray={[3, 4]}
            />
          </G>
        )}
        <PhoneMarker {...phone} />
        {stepId === 'knock' && <ImpactMarker position={[0, 0.46, 0.27]} colors={colors} />}
        {stepId === 'clap' && <ImpactMarker position={[0.72, 0.5, 0.26]} colors={colors} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
  flexible: { flexGrow: 1, minHeight: 72, maxHeight: 250 },
});
