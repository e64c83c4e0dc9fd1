import { G, Rect, Text as SvgText } from 'react-native-svg';

import { useMeterReading } from '../../hooks/useMeter';
import { useTheme } from '../../hooks/useTheme';
import {
  CHART_LABEL_FONT_SIZE,
  createBandAxis,
  createLevelAxis,
} from '../../utils/charts/lineChart';
import { FONT_FAMILIES } from '../../utils/theme';
import { formatNumber } from '../../utils/wording/format';
import { describeBands } from '../../utils/wording/meter';
import { LineChart } from '../charts/LineChart';
import { SpokenOnDemand } from './SpokenOnDemand';

const CHART_NAME = 'Level by pitch';
const MIN_AXIS_TOP_DB = 60;
// Room for the figure above the tallest bar.
const HEADROOM_DB = 5;

// Half a band at each end holds the outer halves of the first and last bars.
const BAND_AXIS = createBandAxis();
const BAR_AXIS = { ...BAND_AXIS, min: BAND_AXIS.min - 0.5, max: BAND_AXIS.max + 0.5 };

function Bars({ layout: { plot, scaleX, scaleY }, bands }) {
  const { colors } = useTheme();
  const barWidth = (scaleX(1) - scaleX(0)) * 0.72;
  return bands.map((levelDb, index) => (
    <G key={index}>
      <Rect
        x={scaleX(index) - barWidth / 2}
        y={scaleY(levelDb)}
        width={barWidth}
        height={plot.bottom - scaleY(levelDb)}
        rx={5}
        fill={colors.accent}
      />
      <SvgText
        x={scaleX(index)}
        y={scaleY(levelDb) - 5}
        textAnchor="middle"
        fill={colors.text}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={CHART_LABEL_FONT_SIZE}
      >
        {levelDb < 0 ? '<0' : formatNumber(levelDb)}
      </SvgText>
    </G>
  ));
}

/** The octave levels of the last second. Clipping adds harmonics, so an overload shows none. */
export function LiveBandChart({ meter }) {
  const reading = useMeterReading(meter);
  const bands = reading?.isOverloaded ? null : reading?.bands;
  // The run's maximum never falls, so the axis does not jump with the sound.
  const topDb = Math.max(MIN_AXIS_TOP_DB, (reading?.lafMaxDb ?? 0) + HEADROOM_DB);
  return (
    <SpokenOnDemand name={CHART_NAME} description={describeBands(bands)} isLive={meter.isRunning}>
      <LineChart
        summary={CHART_NAME}
        height={170}
        xAxis={BAR_AXIS}
        yAxis={createLevelAxis([0, topDb])}
        series={[]}
        renderOverlay={(layout) => bands && <Bars layout={layout} bands={bands} />}
      />
    </SpokenOnDemand>
  );
}
