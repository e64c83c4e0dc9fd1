import { BandChart } from '../charts/BandChart';

/** Two raw spectra, drawn with one `calibrationOffsetDb` so that a recalibration shows no change. */
export function BeforeAfterChart({
  locationLabel,
  beforeBands,
  afterBands,
  afterLabel,
  calibrationOffsetDb,
}) {
  const calibrateBands = (bands) => bands.map((levelDb) => levelDb + calibrationOffsetDb);
  return (
    <BandChart
      title={`${locationLabel}: dB by pitch (Hz)`}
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
