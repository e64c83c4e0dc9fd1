import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';

const DURATION_MS = 250;

/**
 * Fades and lifts its children in on mount, unless the system asks for reduced motion. Meanwhile
 * it takes no touch, so a double tap cannot press a control that the first tap revealed.
 */
export function FadeIn({ style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [hasEnded, setHasEnded] = useState(false);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(() => setHasEnded(true));
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [8, 0] });
  const animatedStyle = isMotionReduced ? null : { opacity: progress, transform: [{ translateY }] };
  const isEntering = !isMotionReduced && !hasEnded;
  return (
    <Animated.View style={[style, animatedStyle, isEntering && styles.inert]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
