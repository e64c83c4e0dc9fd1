import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { getLevelScale, getLevelStyle } from '../../utils/soundMap/levelScale';
import { AppText } from '../common/AppText';

export const PITCH_ICONS = { low: ChevronDown, mid: Minus, high: ChevronUp };

const GLOW_DIAMETER_RATIO = 3.2;
const MIN_HOTSPOT_SIZE = 28;
// A smaller marker has no room for an icon or a number.
const MIN_LABELLED_SIZE = 16;

function Glow({ color, diameter, opacity }) {
  const gradientId = useId();
  return (
    <Svg width={diameter} height={diameter} viewBox="-1 -1 2 2" style={styles.centred}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.2} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** A disc in the colour `fill` with the icon of `dominantBand`, or else a short `label`. */
export function MarkerDisc({ size, fill, labelColor, dominantBand, label, style }) {
  const PitchIcon = PITCH_ICONS[dominantBand];
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  const content = PitchIcon ? (
    <PitchIcon color={labelColor} size={size * 0.6} strokeWidth={3} />
  ) : (
    <AppText
      variant="captionStrong"
      maxFontSizeMultiplier={1}
      style={{ color: labelColor, fontSize: size * 0.52, lineHeight: size * 0.75 }}
    >
      {label}
    </AppText>
  );
  return (
    <View aria-hidden style={[styles.disc, shape, style]}>
      {size >= MIN_LABELLED_SIZE && content}
    </View>
  );
}

// Its props are primitives, so a frame that only moves the markers does not draw them again.
const SpotMarker = memo(function SpotMarker({
  size,
  fill,
  labelColor,
  intensity,
  dominantBand,
  label,
  rank,
  isTarget,
}) {
  const { colors } = useTheme();
  const ringSize = size + 18;
  const ringStyle = {
    width: ringSize,
    height: ringSize,
    borderRadius: ringSize / 2,
    borderColor: colors.accent,
  };
  return (
    <>
      {fill && (
        <Glow color={fill} diameter={size * GLOW_DIAMETER_RATIO} opacity={0.25 + 0.5 * intensity} />
      )}
      {isTarget && <View style={[styles.centred, styles.ring, ringStyle]} />}
      <MarkerDisc
        size={size}
        fill={fill ?? colors.surfaceMuted}
        labelColor={labelColor ?? colors.text}
        dominantBand={dominantBand}
        label={label}
        style={[styles.centred, styles.outlined]}
      />
      {rank > 0 && (
        <MarkerDisc
          size={18}
          fill={colors.text}
          labelColor={colors.background}
          label={rank}
          style={[
            styles.centred,
            { transform: [{ translateX: size / 2 }, { translateY: -size / 2 }] },
          ]}
        />
      )}
    </>
  );
});

/** Returns the props of the marker of each spot of a surface `map`, then of each hotspot. */
export function getMarkers(map, { size, targetIndex }) {
  const scale = getLevelScale(map);
  const spotMarkers = map.spots.map(({ position, levelDb, dominantBand }, index) => ({
    ...(levelDb === null ? { label: index + 1 } : getLevelStyle(levelDb, scale)),
    position,
    size,
    dominantBand,
    isTarget: index === targetIndex,
  }));
  const hotspotMarkers = map.hotspots.map(({ position, levelDb, dominantBand }, index) => ({
    ...getLevelStyle(levelDb, scale),
    position,
    size: Math.max(size * 1.2, MIN_HOTSPOT_SIZE),
    dominantBand,
    rank: index + 1,
  }));
  return [...spotMarkers, ...hotspotMarkers];
}

/** Centres its children on `point`. */
export function AnchoredView({ point, children }) {
  const transform = [{ translateX: point.x }, { translateY: point.y }];
  return <View style={[styles.anchor, { transform }]}>{children}</View>;
}

/** Draws each of `markers` at the matching one of `points`, unless that is null. */
export function MarkerLayer({ markers, points }) {
  return markers.map(
    ({ position, ...marker }, index) =>
      points[index] && (
        <AnchoredView key={index} point={points[index]}>
          <SpotMarker {...marker} />
        </AnchoredView>
      ),
  );
}

const ANCHOR_SIZE = 128;

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -ANCHOR_SIZE / 2,
    top: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  centred: { position: 'absolute' },
  disc: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 2, borderColor: 'white' },
  ring: { borderWidth: 3, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
});
