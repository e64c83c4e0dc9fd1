import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useFileShare } from '../../hooks/useFileShare';
import { createReportFile } from '../../utils/export/exportFiles';
import { selectSettings } from '../../utils/store/selectors';
import { SIZES } from '../../utils/theme';
import { BusyIndicator } from '../common/BusyIndicator';
import { IconButton } from '../common/IconButton';
import { ShareFailureDialog } from './FailureDialog';
import { ShareNotesDialog } from './ShareNotesDialog';

/** A header action that shares a PDF of one diagnosis, or of a comparison of several. */
export function ShareReportButton({ diagnoses }) {
  const { calibrationOffsetDb } = useSelector(selectSettings);
  const share = useFileShare();
  const [isNotesDialogOpen, setIsNotesDialogOpen] = useState(false);
  // A comparison never prints notes.
  const hasNotes = diagnoses.length === 1 && diagnoses[0].property.notes.trim() !== '';
  const createFile = (services, reportedDiagnoses = diagnoses) =>
    createReportFile(services, { diagnoses: reportedDiagnoses, calibrationOffsetDb });

  if (share.isBusy) return <BusyIndicator label="Making the report" style={styles.indicator} />;
  return (
    <>
      <IconButton
        label="Share report"
        icon={Share}
        onPress={() => (hasNotes ? setIsNotesDialogOpen(true) : share.shareFile(createFile))}
      />
      {isNotesDialogOpen && (
        <ShareNotesDialog
          diagnosis={diagnoses[0]}
          createFile={createFile}
          onClose={() => setIsNotesDialogOpen(false)}
        />
      )}
      <ShareFailureDialog share={share} title="Could not share the report" />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
