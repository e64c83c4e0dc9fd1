import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

/** Returns a number that eases from `initialValue` to `targetValue`, unless motion is reduced. */
export function useAnimatedNumber(
  targetValue,
  { initialValue = targetValue, durationMs = 600 } = {},
) {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const [currentValue, setCurrentValue] = useState(initialValue);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const listenerId = animatedValue.addListener(({ value }) => setCurrentValue(value));
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, durationMs, isMotionReduced, targetValue]);

  return isMotionReduced ? targetValue : currentValue;
}
