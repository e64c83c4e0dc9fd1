import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { NOISE_CLASSES } from '../../utils/acoustics/noiseLimits';
import { GAUGE_RANGE_DB, getGaugeAngleDeg, layOutGaugeTicks } from '../../utils/charts/levelGauge';
import { CHART_LABEL_FONT_SIZE } from '../../utils/charts/lineChart';
import { FONT_FAMILIES } from '../../utils/theme';
import { getNoiseClassTone } from '../../utils/wording/meter';

// A little over the interval between live states, so that the pointer never pauses.
const POINTER_DURATION_MS = 140;

/** A triangle that moves on the native thread, so its motion needs no render. */
function Pointer({ levelDb, width }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const angleDeg = getGaugeAngleDeg(levelDb);
  const [animatedAngleDeg] = useState(() => new Animated.Value(angleDeg));
  const [animatedRotation] = useState(() =>
    animatedAngleDeg.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] }),
  );

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.timing(animatedAngleDeg, {
      toValue: angleDeg,
      duration: POINTER_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [angleDeg, animatedAngleDeg, isMotionReduced]);

  const rotate = isMotionReduced ? `${angleDeg}deg` : animatedRotation;
  return (
    <Animated.View style={[styles.pointer, { height: width, transform: [{ rotate }] }]}>
      <Svg width={width * 0.04} height={width * 0.032} viewBox="0 0 12 10">
        <Path
          d="M1.5 1.5h9L6 8.5z"
          fill={colors.text}
          stroke={colors.text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

/** The gauge's ticks, coloured by the limits of `period` and lit up to `levelDb` unless it is null. */
export function GaugeDial({ levelDb, period, width, height }) {
  const { colors } = useTheme();
  const ticks = useMemo(() => layOutGaugeTicks({ width, period }), [width, period]);
  const isTickActive = (tick) => levelDb !== null && tick.levelDb <= levelDb;

  function renderTicks(noiseClass, isActive) {
    const path = ticks
      .filter((tick) => tick.noiseClass === noiseClass && isTickActive(tick) === isActive)
      .map((tick) => tick.path)
      .join('');
    return (
      <Path
        key={`${noiseClass}-${isActive}`}
        d={path}
        stroke={colors[getNoiseClassTone(noiseClass)]}
        strokeOpacity={isActive ? 1 : 0.22}
        strokeWidth={width / 75}
        strokeLinecap="round"
      />
    );
  }

  const labelProps = {
    y: height - 4,
    textAnchor: 'middle',
    fill: colors.textMuted,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: CHART_LABEL_FONT_SIZE,
  };
  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {NOISE_CLASSES.flatMap((name) => [renderTicks(name, false), renderTicks(name, true)])}
        <SvgText {...labelProps} x={width * 0.11}>
          {GAUGE_RANGE_DB.min}
        </SvgText>
        <SvgText {...labelProps} x={width * 0.89}>
          {GAUGE_RANGE_DB.max}
        </SvgText>
      </Svg>
      {levelDb !== null && <Pointer levelDb={levelDb} width={width} />}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the dial's full circle, so that it rotates about the dial's centre.
  pointer: { position: 'absolute', top: 0, alignSelf: 'center', pointerEvents: 'none' },
});
