import Scan from 'lucide-react-native/icons/scan';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useDraftSaving } from '../../hooks/useDraftSaving';
import { useNavigation } from '../../hooks/useNavigation';
import { getPositionSeries } from '../../utils/charts/positionSeries';
import { deleteDiagnosis } from '../../utils/store/diagnosisActions';
import { describeRecording, getHeadline } from '../../utils/wording/diagnosis';
import { BandChart } from '../charts/BandChart';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { DeleteDialog } from '../common/ConfirmDialog';
import { Dialog } from '../common/Dialog';
import { Disclaimer } from '../common/Disclaimer';
import { ErrorNotice } from '../common/ErrorNotice';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { ShareReportButton } from '../export/ShareReportButton';
import { LevelDifferenceSection } from '../levelDifference/LevelDifferenceSection';
import { HotspotSection } from '../soundMap/HotspotSection';
import { AgentQuestions } from './AgentQuestions';
import { EvidenceNotices } from './EvidenceNotices';
import { FindingCards } from './FindingCards';
import { ScoreGauge } from './ScoreGauge';
import { StepList } from './StepList';

// With less room than this at normal text size, the headline moves under the gauge.
const MIN_HEADLINE_WIDTH = 130;

export function ResultScreen() {
  const { fontScale } = useWindowDimensions();
  const diagnosis = useDiagnosis();
  const { goBack, pushRoute } = useNavigation();
  const saving = useDraftSaving(diagnosis);
  const [openDialog, setOpenDialog] = useState(null);
  const { id, isSaved, hasSavedVersion } = diagnosis;
  const series = getPositionSeries(diagnosis);
  const closeDialog = () => setOpenDialog(null);
  const redoStep = (stepId) => pushRoute(`/diagnoses/${id}/steps/${stepId}`, { isRedo: true });

  const saveControls = (
    <>
      <ErrorNotice message={saving.errorMessage} />
      {saving.isStorageFull && (
        <Button
          label="Make room"
          variant="tonal"
          onPress={() => pushRoute(`/diagnoses/${id}/make-room`)}
        />
      )}
      <Button
        label={hasSavedVersion ? 'Save changes' : 'Save'}
        isBusy={saving.isSaving}
        onPress={() =>
          saving.saveDiagnosis({ shouldLeave: !hasSavedVersion || openDialog === 'leave' })
        }
      />
    </>
  );

  return (
    <Screen
      title={diagnosis.property.name}
      closeLabel={hasSavedVersion ? undefined : 'Close'}
      onBack={isSaved ? goBack : () => setOpenDialog('leave')}
      contentKey={diagnosis.score}
      headerAction={<ShareReportButton diagnoses={[diagnosis]} />}
      footer={!isSaved && openDialog !== 'leave' && saveControls}
    >
      <Row gap={16} isWrapping>
        <ScoreGauge score={diagnosis.score} grade={diagnosis.grade} />
        <AppText
          variant="heading"
          role="heading"
          style={[styles.headline, { flexBasis: MIN_HEADLINE_WIDTH * fontScale }]}
        >
          {getHeadline(diagnosis)}
        </AppText>
      </Row>
      <FindingCards diagnosis={diagnosis} />
      <EvidenceNotices
        diagnosis={diagnosis}
        onRedoStep={redoStep}
        onRunWallTest={() => pushRoute(`/diagnoses/${id}/wall-test`)}
      />
      {series.length > 0 && <BandChart series={series} />}
      <ButtonRow>
        <Button
          label="Open simulator"
          icon={SlidersHorizontal}
          variant="secondary"
          isCompact
          onPress={() => pushRoute(`/diagnoses/${id}/simulator`)}
        />
        <Button
          label="Open AR map"
          icon={Scan}
          variant="secondary"
          isCompact
          onPress={() => pushRoute(`/diagnoses/${id}/map`)}
        />
      </ButtonRow>
      <Disclaimer />
      <LevelDifferenceSection diagnosis={diagnosis} />
      <HotspotSection diagnosis={diagnosis} />
      <AgentQuestions diagnosis={diagnosis} />
      <StepList diagnosis={diagnosis} onRedoStep={redoStep} />
      <AppText variant="caption" color="textMuted" isCentred>
        {describeRecording(diagnosis)}
      </AppText>
      {isSaved && (
        <Button
          label="Delete diagnosis"
          icon={Trash}
          variant="danger"
          isCompact
          onPress={() => setOpenDialog('delete')}
        />
      )}

      {openDialog === 'leave' && !isSaved && (
        <Dialog
          title={hasSavedVersion ? 'Save your changes?' : 'Save this diagnosis?'}
          message="What you have just measured will be lost if you leave without saving."
          isBusy={saving.isSaving}
          onDismiss={closeDialog}
        >
          {saveControls}
          <Button
            label="Discard"
            variant="danger"
            isDisabled={saving.isSaving}
            onPress={saving.discardDraft}
          />
          <Button
            label="Stay here"
            variant="secondary"
            isDisabled={saving.isSaving}
            onPress={closeDialog}
          />
        </Dialog>
      )}
      {openDialog === 'delete' && (
        <DeleteDialog
          title="Delete this diagnosis?"
          message="Its readings, sound maps, wall tests and verifications go too. This cannot be undone."
          deleteAction={deleteDiagnosis(id)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1 },
});
