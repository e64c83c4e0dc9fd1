import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useComparisonLayout } from '../../hooks/useComparisonLayout';
import { selectComparedDiagnoses, selectSettings } from '../../utils/store/selectors';
import { SIZES } from '../../utils/theme';
import { buildComparison } from '../../utils/wording/comparison';
import { BandChart } from '../charts/BandChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { Disclaimer } from '../common/Disclaimer';
import { SectionHeading } from '../common/Headings';
import { Screen } from '../common/Screen';
import { ShareReportButton } from '../export/ShareReportButton';
import { ComparisonHeadings, NameKey } from './ComparisonHeadings';
import { ComparisonTable } from './ComparisonTable';

// The index of ComparisonHeadings among the screen's children.
const STICKY_HEADER_INDICES = [1];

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
  const layout = useComparisonLayout(columns);
  const isStacked = layout === 'stacked';
  const hasWallTests = diagnoses.some(
    ({ levelDifferenceTests }) => levelDifferenceTests.length > 0,
  );
  return (
    <Screen
      title="Compare"
      headerAction={<ShareReportButton diagnoses={diagnoses} />}
      stickyHeaderIndices={isStacked ? undefined : STICKY_HEADER_INDICES}
    >
      <View style={styles.introduction}>
        <Card color="accent">
          <AppText variant="subheading" color="onAccent">
            {verdict}
          </AppText>
        </Card>
        {layout !== 'named' && <NameKey columns={columns} />}
      </View>
      {!isStacked && <ComparisonHeadings columns={columns} isNumbered={layout === 'numbered'} />}
      <ComparisonTable columns={columns} rows={rows} isStacked={isStacked} />
      <AppText variant="caption" color="textMuted">
        A tick marks the best in each row. A dash means not measured. Levels depend on the hour of
        each visit, and all use this phone’s current calibration.
        {hasWallTests && ' In a test, a higher D number blocks more sound.'}
      </AppText>
      {spectra.length > 0 && <SpectraSection spectra={spectra} />}
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SIZES.gap },
});
