import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { getPlanLayout } from '../../utils/geometry/surfacePlan';
import { clampValue } from '../../utils/statistics';
import { describeMap } from '../../utils/wording/soundMap';
import { AnchoredView, getMarkers, MarkerLayer } from './SpotMarker';

const LINE_WIDTH = 3;
// The markers of a sweep at 0.3 m steps stay apart at this size.
const MARKER_DIAMETER_M = 0.18;
const MARKER_SIZE_RANGE = [12, 30];

function MicrophoneMarker({ point }) {
  const { colors } = useTheme();
  return (
    <AnchoredView point={point}>
      <View style={[styles.phone, { borderColor: colors.accent }]} />
      <View style={[styles.microphone, { backgroundColor: colors.accent }]} />
    </AnchoredView>
  );
}

/**
 * A surface `map` drawn to scale. `targetIndex` rings one spot, and `phonePosition` shows where
 * the microphone is. `isOverCamera` leaves the surface unfilled and its lines brighter.
 */
export function SurfacePlan({ map, width, height, targetIndex, phonePosition, isOverCamera }) {
  const { colors } = useTheme();
  const lineColor = isOverCamera ? colors.text : colors.textMuted;
  const extraPositions = phonePosition ? [phonePosition] : [];
  const { frame, lines, pointsPerM, getPoint } = getPlanLayout(map, {
    width,
    height,
    extraPositions,
  });
  const scaledSize = Math.round(clampValue(MARKER_DIAMETER_M * pointsPerM, ...MARKER_SIZE_RANGE));
  const size = map.mode === 'tracked' ? scaledSize : 24;
  const markers = getMarkers(map, { size, targetIndex });
  const getLineStyle = ({ x1, y1, x2, y2 }) => ({
    left: x1 - LINE_WIDTH / 2,
    top: y1 - LINE_WIDTH / 2,
    width: x2 - x1 + LINE_WIDTH,
    height: y2 - y1 + LINE_WIDTH,
  });
  const frameStyle = frame && {
    ...getLineStyle({
      x1: frame.x,
      y1: frame.y,
      x2: frame.x + frame.width,
      y2: frame.y + frame.height,
    }),
    borderColor: lineColor,
    backgroundColor: isOverCamera ? 'transparent' : colors.surfaceMuted,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={describeMap(map)}
      style={[styles.plan, { width, height }]}
    >
      {frame && <View style={[styles.shape, styles.frame, frameStyle]} />}
      {lines.map((line, index) => (
        <View
          key={index}
          style={[styles.shape, getLineStyle(line), { backgroundColor: lineColor }]}
        />
      ))}
      <MarkerLayer markers={markers} points={markers.map(({ position }) => getPoint(position))} />
      {phonePosition && <MicrophoneMarker point={getPoint(phonePosition)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { pointerEvents: 'none' },
  shape: { position: 'absolute', borderRadius: LINE_WIDTH },
  frame: { borderWidth: LINE_WIDTH },
  phone: {
    position: 'absolute',
    width: 20,
    height: 34,
    borderWidth: 2.5,
    borderRadius: 5,
    transform: [{ translateY: -17 }],
  },
  microphone: { width: 10, height: 10, borderRadius: 5 },
});
