import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Polygon, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { createIsometricProjection } from '../../utils/charts/isometric';
import { AppText } from '../common/AppText';
import { PhoneMarker } from '../common/PhoneMarker';
import { Row } from '../common/Row';

// Two rooms in an isometric view. x runs through the partition, y along it and z up.
const LENGTH = 2;
const DEPTH = 0.8;
const HEIGHT = 0.52;
const PARTITION_X = 1;

const SPEAKER_POSITION = [0.16, 0.62];
const LISTENER_POSITIONS = { source: [0.56, 0.5], receiver: [1.58, 0.4] };

// Each is [startY, endY, bottomZ, topZ] on the partition.
const PANELS = {
  wall: [[0, DEPTH, 0, HEIGHT]],
  door: [[0.27, 0.55, 0, 0.43]],
  window: [
    [0.12, 0.4, 0.06, 0.44],
    [0.4, 0.68, 0.06, 0.44],
  ],
};

const { projectPoint, formatPoints } = createIsometricProjection({
  originX: 84,
  originY: 56,
  scale: 100,
});

function formatCrossWall(x, [startY, endY, bottomZ, topZ]) {
  return formatPoints([
    [x, startY, bottomZ],
    [x, endY, bottomZ],
    [x, endY, topZ],
    [x, startY, topZ],
  ]);
}

function SpeakerMarker({ x, y, colors }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={13} ry={6.5} fill={colors.seriesWall} opacity={0.2} />
      <Rect x={-8} y={-28} width={16} height={28} rx={4} fill={colors.seriesWall} />
      <Circle cy={-10} r={4.5} fill={colors.surface} />
      <Circle cy={-21} r={2} fill={colors.surface} />
      <Path
        d="M13-20q4 6 0 12M19-25q7 11 0 22"
        fill="none"
        stroke={colors.seriesWall}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}

function LegendEntry({ label, color }) {
  const { colors } = useTheme();
  return (
    <Row gap={5}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Row>
  );
}

/**
 * Shows the playing phone behind a `surface`, and the listening phone on `side` of it.
 * It takes the free height of its parent.
 */
export function PartitionDrawing({ surface, side }) {
  const { colors } = useTheme();
  const wallProps = {
    fill: colors.surface,
    stroke: colors.border,
    strokeWidth: 1.5,
    strokeLinejoin: 'round',
  };
  const listener = projectPoint(LISTENER_POSITIONS[side]);
  const doorHandle = projectPoint([PARTITION_X, 0.32, 0.2]);
  const sideText = side === 'source' ? 'the same side' : 'the other side';
  const description = `The second phone plays behind the ${surface}. This phone listens on ${sideText}.`;
  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 288 200" style={StyleSheet.absoluteFill}>
        <Polygon
          {...wallProps}
          fill={colors.surfaceMuted}
          points={formatPoints([
            [0, 0],
            [LENGTH, 0],
            [LENGTH, DEPTH],
            [0, DEPTH],
          ])}
        />
        <Polygon
          {...wallProps}
          points={formatPoints([
            [0, 0],
            [LENGTH, 0],
            [LENGTH, 0, HEIGHT],
            [0, 0, HEIGHT],
          ])}
        />
        <Polygon {...wallProps} points={formatCrossWall(0, PANELS.wall[0])} />
        <SpeakerMarker {...projectPoint(SPEAKER_POSITION)} colors={colors} />
        {side === 'source' && <PhoneMarker {...listener} />}
        <Polygon
          {...wallProps}
          stroke={colors.textMuted}
          strokeWidth={1}
          points={formatCrossWall(PARTITION_X, PANELS.wall[0])}
        />
        {PANELS[surface].map((panel) => (
          <Polygon
            key={panel[0]}
            {...wallProps}
            fill={colors.accentMuted}
            stroke={colors.accent}
            strokeWidth={2}
            points={formatCrossWall(PARTITION_X, panel)}
          />
        ))}
        {surface === 'door' && (
          <Circle cx={doorHandle.x} cy={doorHandle.y} r={2} fill={colors.accent} />
        )}
        {side === 'receiver' && <PhoneMarker {...listener} />}
      </Svg>
      <View style={styles.legend}>
        <LegendEntry label="Second phone" color="seriesWall" />
        <LegendEntry label="This phone" color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 110, maxHeight: 240 },
  legend: { alignSelf: 'flex-end' },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
