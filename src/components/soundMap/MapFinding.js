import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { getLevelScale, getLevelStyle, MAP_SCALE_COLORS } from '../../utils/soundMap/levelScale';
import { formatDb } from '../../utils/wording/format';
import {
  describeFinding,
  describeHotspot,
  formatExcess,
  PITCH_LABELS,
} from '../../utils/wording/soundMap';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { MarkerDisc, PITCH_ICONS } from './SpotMarker';

/** The key to the colours of a surface `map` that has a measured spot, and to its icons. */
export function MapLegend({ map }) {
  const { colors } = useTheme();
  const { minDb, maxDb } = getLevelScale(map);
  const [minText, maxText] = [minDb, maxDb].map((levelDb) =>
    formatDb(levelDb + map.calibrationOffsetDb),
  );
  // A stored map keeps the pitch of its hotspots only.
  const hasPitch = [...map.spots, ...map.hotspots].some(({ dominantBand }) => dominantBand);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Colours run from ${minText} to ${maxText}.`}
      isWrapping
      style={styles.legend}
    >
      <Row gap={6} style={styles.scale}>
        <AppText variant="caption" color="textMuted">
          {minText}
        </AppText>
        <View style={[styles.bar, { backgroundColor: colors.border }]}>
          {MAP_SCALE_COLORS.map((color) => (
            <View key={color} style={[styles.fill, { backgroundColor: color }]} />
          ))}
        </View>
        <AppText variant="caption" color="textMuted">
          {maxText}
        </AppText>
      </Row>
      {hasPitch && (
        <Row gap={6}>
          {Object.entries(PITCH_ICONS).map(([band, icon]) => (
            <Row key={band} gap={1}>
              <Icon icon={icon} color="textMuted" size={14} />
              <AppText variant="caption" color="textMuted">
                {PITCH_LABELS[band]}
              </AppText>
            </Row>
          ))}
        </Row>
      )}
    </Row>
  );
}

/** The hotspots of a finished surface `map`, or else what it found. */
export function MapFinding({ map }) {
  if (map.hotspots.length === 0)
    return <AppText color="textMuted">{describeFinding(map).detail}</AppText>;
  const scale = getLevelScale(map);
  return map.hotspots.map((hotspot, index) => (
    <Row key={index} gap={10}>
      <MarkerDisc size={26} label={index + 1} {...getLevelStyle(hotspot.levelDb, scale)} />
      <AppText variant="bodyStrong" style={styles.fill}>
        {describeHotspot(hotspot)}
      </AppText>
      <AppText variant="bodyStrong" style={styles.excess}>
        {formatExcess(hotspot)}
      </AppText>
    </Row>
  ));
}

const styles = StyleSheet.create({
  legend: { rowGap: 2, justifyContent: 'center' },
  scale: { flexGrow: 1 },
  bar: {
    flexGrow: 1,
    minWidth: 50,
    height: 8,
    flexDirection: 'row',
    borderRadius: 4,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  excess: { flexShrink: 0 },
});
