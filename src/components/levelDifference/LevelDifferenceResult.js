import { StyleSheet } from 'react-native';

import { estimateInsulationGrade } from '../../utils/acoustics/insulationGrade';
import { TONE_BAND_CENTRES_HZ } from '../../utils/dsp/tonePlan';
import { TONE_COLOR_NAMES } from '../../utils/theme';
import { formatDateTime } from '../../utils/wording/format';
import {
  describeInsulationGrade,
  formatBandDifference,
  formatInsulationGrade,
  LEVEL_DIFFERENCE_LIMITS,
} from '../../utils/wording/levelDifference';
import { SURFACE_LABELS } from '../../utils/wording/locations';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/Headings';
import { Icon } from '../common/Icon';
import { ListCard, ListRow } from '../common/ListRow';
import { Column, Row } from '../common/Row';
import { DifferenceChart } from './DifferenceChart';
import { getGradeAppearance } from './gradeAppearance';

const TONE_BAND_LABELS = {
  250: 'Low',
  500: 'Lower middle',
  1000: 'Middle',
  2000: 'Upper middle',
  4000: 'High',
};

const GRADE_CONTEXTS = {
  wall: 'Between flats in Japan, the legal minimum is about D-40 and D-50 is recommended.',
  door: 'Most doors stop far less than a wall between flats, which should reach D-40.',
  window: 'Most windows stop far less than a wall between flats, which should reach D-40.',
};

function GradeCard({ grade, surface }) {
  const { icon, tone } = getGradeAppearance(grade, surface);
  const { foreground, background } = TONE_COLOR_NAMES[tone];
  return (
    <Card color={background} style={styles.gradeCard}>
      <Row>
        <Column>
          <AppText variant="captionStrong">{SURFACE_LABELS[surface]} · estimated grade</AppText>
          <AppText variant="title" color={foreground}>
            {formatInsulationGrade(grade)}
          </AppText>
        </Column>
        <Icon icon={icon} color={foreground} size={36} />
      </Row>
      <AppText variant="caption">{GRADE_CONTEXTS[surface]}</AppText>
    </Card>
  );
}

/** The conclusion, grade, chart and figures of one wall test. */
export function LevelDifferenceResult({ test: { surface, bandDifferences, createdAt } }) {
  const grade = estimateInsulationGrade(bandDifferences);
  const { summary, detail } = describeInsulationGrade(grade, surface);
  return (
    <>
      <AppText variant="heading" role="heading">
        {summary}
      </AppText>
      <AppText color="textMuted" style={styles.detail}>
        {detail}
      </AppText>
      <GradeCard grade={grade} surface={surface} />
      <DifferenceChart bandDifferences={bandDifferences} gradeDb={grade.gradeDb} />
      <AppText variant="caption" color="textMuted">
        {LEVEL_DIFFERENCE_LIMITS}
      </AppText>
      <SectionHeading title="Sound stopped" />
      <ListCard>
        {TONE_BAND_CENTRES_HZ.map((centreHz) => {
          const band = bandDifferences.find((item) => item.centreHz === centreHz);
          return (
            <ListRow
              key={centreHz}
              title={TONE_BAND_LABELS[centreHz]}
              message={band ? `${centreHz} Hz` : `${centreHz} Hz, too weak from the second phone`}
              valueText={band ? formatBandDifference(band) : 'Not tested'}
            />
          );
        })}
      </ListCard>
      <AppText variant="caption" color="textMuted">
        Tested {formatDateTime(createdAt)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: -6 },
  gradeCard: { gap: 6 },
});
