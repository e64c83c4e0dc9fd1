import { getDominantBand } from '../../utils/acoustics/bands';
import { sumLevelsDb } from '../../utils/acoustics/decibels';
import { createBandChartData } from '../../utils/charts/lineChart';
import { formatDb } from '../../utils/wording/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChartLegend } from './ChartLegend';
import { LineChart } from './LineChart';

function describeSeries({ label, bands }) {
  return `${label}: ${formatDb(sumLevelsDb(bands))}, mostly ${getDominantBand(bands)} pitch.`;
}

/** A card of octave spectra. Each of `series` is `{ label, color, dashPattern, bands }`. */
export function BandChart({ title = 'dB by pitch (Hz)', series, children }) {
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <LineChart summary={series.map(describeSeries).join(' ')} {...createBandChartData(series)} />
      <ChartLegend series={series} />
      {children}
    </Card>
  );
}
