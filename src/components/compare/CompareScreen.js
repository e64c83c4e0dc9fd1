import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectComparedDiagnoses, selectSettings } from '../../utils/store/selectors';
import { buildComparison } from '../../utils/wording/comparison';
import { BandChart } from '../charts/BandChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { Disclaimer } from '../common/Disclaimer';
import { SectionHeading } from '../common/Headings';
import { Screen } from '../common/Screen';
import { ShareReportButton } from '../export/ShareReportButton';
import { ComparisonTable } from './ComparisonTable';

function SpectraSection({ spectra }) {
  const [position, setPosition] = useState('neighbour');
  const spectrum = spectra.find((entry) => entry.position === position) ?? spectra[0];
  return (
    <>
      <SectionHeading title="What each room sounded like" />
      <ChipGroup
        label="Position"
        options={spectra.map((entry) => ({ value: entry.position, label: entry.label }))}
        selectedValue={spectrum.position}
        onSelect={setPosition}
      />
      <BandChart series={spectrum.series} />
    </>
  );
}

export function CompareScreen() {
  const diagnoses = useSelector(selectComparedDiagnoses);
  const settings = useSelector(selectSettings);
  const { columns, verdict, rows, spectra } = useMemo(
    () => buildComparison(diagnoses, settings),
    [diagnoses, settings],
  );
  return (
    <Screen title="Compare" headerAction={<ShareReportButton diagnoses={diagnoses} />}>
      <Card color="accent">
        <AppText variant="subheading" color="onAccent">
          {verdict}
        </AppText>
      </Card>
      <ComparisonTable columns={columns} rows={rows} />
      <AppText variant="caption" color="textMuted">
        A tick marks the best in each row. A dash means not measured. Levels depend on the hour of
        each visit, and all use this phone’s current calibration.
      </AppText>
      {spectra.length > 0 && <SpectraSection spectra={spectra} />}
      <Disclaimer />
    </Screen>
  );
}
