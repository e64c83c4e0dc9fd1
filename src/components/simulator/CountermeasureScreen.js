import Ear from 'lucide-react-native/icons/ear';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useParams } from 'react-router-native';

import { useDiagnosis } from '../../hooks/useDiagnosis';
import { attenuateBands } from '../../utils/acoustics/attenuation';
import { getCountermeasure } from '../../utils/acoustics/countermeasures';
import { hasPrediction, simulateCountermeasures } from '../../utils/acoustics/simulation';
import {
  describePredictedChange,
  describeWallTypeMismatch,
  EVIDENCE_EXPLANATIONS,
} from '../../utils/wording/countermeasure';
import { POSITION_LABELS } from '../../utils/wording/locations';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConclusionCard } from '../common/ConclusionCard';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { BeforeAfterChart } from '../verification/BeforeAfterChart';
import { StartVerificationFooter } from '../verification/StartVerificationFooter';
import { CountermeasureFacts } from './CountermeasureFacts';

/** A measure aimed at another path leaves the reading at its own position as it is. */
function PredictedSpectrum({ item, countermeasure, readings }) {
  const position = item.spectrumPosition ?? item.position;
  const { bands, calibrationOffsetDb } = readings[position];
  return (
    <BeforeAfterChart
      locationLabel={countermeasure.target === 'ear' ? 'At your ear' : POSITION_LABELS[position]}
      beforeBands={bands}
      afterBands={
        item.spectrumPosition ? attenuateBands(bands, countermeasure.attenuationByBand) : bands
      }
      afterLabel="After (predicted)"
      calibrationOffsetDb={calibrationOffsetDb}
    />
  );
}

/** The first screen of a verification: what one measure is predicted to do, and why. */
export function CountermeasureScreen() {
  const diagnosis = useDiagnosis();
  const { countermeasureId } = useParams();
  const countermeasure = getCountermeasure(countermeasureId);
  const item = simulateCountermeasures(diagnosis).find(
    (candidate) => candidate.countermeasureId === countermeasureId,
  );
  const isWorn = countermeasure.target === 'ear';
  const wallCaution = describeWallTypeMismatch(countermeasure, diagnosis.wallClass);

  return (
    <Screen
      title={countermeasure.name}
      footer={isWorn ? null : <StartVerificationFooter diagnosis={diagnosis} item={item} />}
    >
      <ConclusionCard
        {...describePredictedChange(item)}
        isPositive={item.effective && item.basis === 'ownPath' && !wallCaution}
      />
      {wallCaution && <Notice tone="warning" icon={TriangleAlert} message={wallCaution} />}
      {isWorn && (
        <Notice
          icon={Ear}
          title="There is nothing to measure afterwards"
          message="Earplugs work inside your ear, where the phone cannot listen. Try them for a night, and check that you still hear your alarm and the smoke detector."
        />
      )}
      {hasPrediction(item) && (
        <PredictedSpectrum
          item={item}
          countermeasure={countermeasure}
          readings={diagnosis.readings}
        />
      )}
      <CountermeasureFacts item={item} countermeasure={countermeasure} />
      <Card>
        <AppText variant="bodyStrong" role="heading">
          What it is
        </AppText>
        <AppText>{countermeasure.description}</AppText>
        <AppText variant="caption" color="textMuted">
          {`${EVIDENCE_EXPLANATIONS[countermeasure.evidence]} Source: ${countermeasure.sourceCitation}`}
        </AppText>
      </Card>
    </Screen>
  );
}
