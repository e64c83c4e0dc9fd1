import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLiveState } from '../../hooks/useCapture';
import { useElementWidth } from '../../hooks/useElementWidth';
import { useTrendTouch } from '../../hooks/useTrendTouch';
import { createTrendChartData } from '../../utils/charts/trendChart';
import { describeTrend } from '../../utils/wording/meter';
import { LineChart } from '../charts/LineChart';
import { SpokenOnDemand } from './SpokenOnDemand';
import { TrendOverlay } from './TrendOverlay';

const CHART_NAME = 'Level over the last minute';

/** The last minute of the meter over the limit lines in `limitSeries`. Touching it reads a value. */
export function TrendChart({ meter, limitSeries }) {
  const { liveStore, period, calibrationOffsetDb, isRunning } = meter;
  const trend = useLiveState(liveStore)?.trend ?? [];
  const { width, onLayout } = useElementWidth();
  const { gesture, selectedTimeSec } = useTrendTouch({ liveStore, width });
  const { xAxis, yAxis, points, selectedPoint } = createTrendChartData({
    trend,
    period,
    calibrationOffsetDb,
    selectedTimeSec,
  });
  return (
    <SpokenOnDemand name={CHART_NAME} description={describeTrend(points)} isLive={isRunning}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={onLayout}>
          <LineChart
            summary={CHART_NAME}
            height={112}
            xAxis={xAxis}
            yAxis={yAxis}
            series={[...limitSeries, { color: 'accent', strokeWidth: 2, points }]}
            renderOverlay={(layout) => (
              <TrendOverlay layout={layout} selectedPoint={selectedPoint} />
            )}
          />
        </View>
      </GestureDetector>
    </SpokenOnDemand>
  );
}
