import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMeterReading } from '../../hooks/useMeter';
import { GAUGE_RANGE_DB } from '../../utils/charts/levelGauge';
import { clampValue } from '../../utils/statistics';
import { SIZES } from '../../utils/theme';
import { describeHeadline, getMeterHeadline } from '../../utils/wording/meter';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { GaugeDial } from './GaugeDial';
import { SpokenOnDemand } from './SpokenOnDemand';

const WIDTH_RANGE = { min: 260, max: 340 };
const WINDOW_HEIGHT_FRACTION = 0.34;
const HEIGHT_TO_WIDTH_RATIO = 0.72;

function useGaugeWidth() {
  const { width, height } = useWindowDimensions();
  const availableWidth = Math.min(width - 2 * SIZES.screenMargin, height * WINDOW_HEIGHT_FRACTION);
  return Math.round(clampValue(availableWidth, WIDTH_RANGE.min, WIDTH_RANGE.max));
}

function getDialLevelDb(reading) {
  if (!reading) return null;
  return reading.isRunning && reading.isOverloaded ? GAUGE_RANGE_DB.max : reading.headlineDb;
}

export function LevelGauge({ meter }) {
  const reading = useMeterReading(meter);
  const width = useGaugeWidth();
  const height = Math.round(width * HEIGHT_TO_WIDTH_RATIO);
  const headline = getMeterHeadline(reading, meter);
  const fontSize = width * (headline.valueText.length > 5 ? 0.175 : 0.22);
  return (
    <SpokenOnDemand
      name="Current level"
      description={describeHeadline(headline)}
      isLive={meter.isRunning}
    >
      <View style={[styles.dial, { width, height }]}>
        <GaugeDial
          levelDb={getDialLevelDb(reading)}
          period={meter.period}
          width={width}
          height={height}
        />
        <View role="img" aria-label="Gauge" style={styles.figure}>
          <AppText
            variant="display"
            color={reading ? 'text' : 'textMuted'}
            style={{ fontSize, lineHeight: width * 0.25, letterSpacing: fontSize * -0.03 }}
          >
            {headline.valueText}
          </AppText>
          <AppText variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.1}>
            {headline.unitText}
          </AppText>
        </View>
        <View style={styles.badgeSlot}>
          {headline.badge && <Badge {...headline.badge} style={styles.badge} />}
        </View>
      </View>
      <AppText variant="bodyStrong" isCentred style={styles.message}>
        {headline.message}
      </AppText>
    </SpokenOnDemand>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'flex-end' },
  figure: { alignItems: 'center' },
  badgeSlot: { minHeight: 46, paddingTop: 8, justifyContent: 'flex-start' },
  badge: { paddingHorizontal: 16, paddingVertical: 6, borderRadius: 24 },
  message: { marginTop: 2 },
});
