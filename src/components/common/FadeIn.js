import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';

/** Fades and lifts its children in on mount, unless the system asks for reduced motion. */
export function FadeIn({ style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [8, 0] });
  const animatedStyle = isMotionReduced ? null : { opacity: progress, transform: [{ translateY }] };
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
