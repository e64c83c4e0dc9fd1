import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { findTouchedTimeSec } from '../utils/charts/trendChart';
import { useServices } from './useServices';

// A drag belongs to the chart if it travels this far sideways first, and otherwise to the scroll view.
const DRAG_THRESHOLD_PT = 8;
const SELECTION_TIMEOUT_MS = 4000;

/**
 * Returns the `gesture` of a trend chart that is `width` wide, and the `selectedTimeSec` of the
 * touched sample. The selection is cleared a few seconds after the touch ends.
 */
export function useTrendTouch({ liveStore, width }) {
  const { clock } = useServices();
  const [selectedTimeSec, setSelectedTimeSec] = useState(null);
  const [isTouching, setIsTouching] = useState(false);

  const gesture = useMemo(() => {
    function selectSample({ x: touchX }) {
      const trend = liveStore.getValue()?.trend ?? [];
      setSelectedTimeSec(findTouchedTimeSec({ trend, touchX, width }));
      setIsTouching(true);
    }
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
      .failOffsetY([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
      .onBegin(selectSample)
      .onUpdate(selectSample)
      .onFinalize(() => setIsTouching(false));
  }, [liveStore, width]);

  useEffect(() => {
    if (isTouching || selectedTimeSec === null) return undefined;
    const timeoutId = clock.setTimeout(() => setSelectedTimeSec(null), SELECTION_TIMEOUT_MS);
    return () => clock.clearTimeout(timeoutId);
  }, [clock, isTouching, selectedTimeSec]);

  return { gesture, selectedTimeSec };
}
