import { POSITION_LABELS } from '../../utils/wording/diagnosis';
import { BandChart } from '../charts/BandChart';

/** Two raw spectra, drawn with one `calibrationOffsetDb` so that a recalibration shows no change. */
export function BeforeAfterChart({
  position,
  beforeBands,
  afterBands,
  afterLabel,
  calibrationOffsetDb,
}) {
  const calibrateBands = (bands) => bands.map((levelDb) => levelDb + calibrationOffsetDb);
  return (
    <BandChart
      title={`${POSITION_LABELS[position]}: dB by pitch (Hz)`}
      series={[
        {
          label: 'Before',
          color: 'textMuted',
          dashPattern: [1, 5],
          bands: calibrateBands(beforeBands),
        },
        { label: afterLabel, color: 'accent', bands: calibrateBands(afterBands) },
      ]}
    />
  );
}
