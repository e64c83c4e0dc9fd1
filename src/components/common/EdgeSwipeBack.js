import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { Icon } from './Icon';

const START_THRESHOLD_PT = 10;
const BACK_THRESHOLD_PT = 64;

function SwipeDetector({ onBack, children }) {
  const { colors } = useTheme();
  const [distancePt] = useState(() => new Animated.Value(0));
  const gesture = Gesture.Pan()
    .withTestId('edge-swipe-back')
    .runOnJS(true)
    // Only the screen's margin starts the swipe, so charts and fields keep their own drags.
    .hitSlop({ left: 0, width: SIZES.screenMargin })
    .activeOffsetX(START_THRESHOLD_PT)
    .failOffsetY([-2 * START_THRESHOLD_PT, 2 * START_THRESHOLD_PT])
    .onUpdate(({ translationX }) => distancePt.setValue(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= BACK_THRESHOLD_PT) onBack();
    })
    .onFinalize(() => distancePt.setValue(0));
  const translateX = distancePt.interpolate({
    inputRange: [0, BACK_THRESHOLD_PT],
    outputRange: [0, SIZES.touchTarget + SIZES.gap],
    extrapolate: 'clamp',
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        {children}
        <Animated.View
          style={[styles.arrow, { backgroundColor: colors.accent, transform: [{ translateX }] }]}
        >
          <Icon icon={ChevronLeft} color="onAccent" size={24} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** On iOS, calls `onBack` after a swipe from the left edge. Android's own swipe arrives as Back. */
export function EdgeSwipeBack({ onBack, children }) {
  if (Platform.OS !== 'ios' || !onBack) return children;
  return <SwipeDetector onBack={onBack}>{children}</SwipeDetector>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  arrow: {
    position: 'absolute',
    top: '50%',
    left: -SIZES.touchTarget,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.touchTarget / 2,
    pointerEvents: 'none',
  },
});
