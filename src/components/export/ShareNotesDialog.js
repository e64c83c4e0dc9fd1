import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { useFileShare } from '../../hooks/useFileShare';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Dialog } from '../common/Dialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { Row } from '../common/Row';

const FAILURE_MESSAGE = 'Could not share the report. Check for free space, then try again.';

/**
 * Shares `createFile(services, [diagnosis])`, with the property's notes only if the user adds them.
 * It stays open under the share sheet, because iOS cannot present one while a dialog is closing.
 */
export function ShareNotesDialog({ diagnosis, createFile, onClose }) {
  const share = useFileShare();
  const [areNotesIncluded, setAreNotesIncluded] = useState(false);
  const { property } = diagnosis;

  async function shareReport() {
    const notes = areNotesIncluded ? property.notes : '';
    const reportedDiagnosis = { ...diagnosis, property: { ...property, notes } };
    if (await share.shareFile((services) => createFile(services, [reportedDiagnosis]))) onClose();
  }

  return (
    <Dialog
      title="Share the report"
      message="Your notes on this property are left out unless you include them."
      onDismiss={onClose}
    >
      <Card color="background">
        <AppText numberOfLines={4}>{property.notes}</AppText>
        <Row>
          <Chip
            label="Include my notes"
            isSelected={areNotesIncluded}
            isDisabled={share.isBusy}
            onPress={() => setAreNotesIncluded(!areNotesIncluded)}
          />
        </Row>
      </Card>
      <ErrorNotice message={share.hasFailed && FAILURE_MESSAGE} />
      <Button
        label={areNotesIncluded ? 'Share with notes' : 'Share without notes'}
        icon={Share}
        isBusy={share.isBusy}
        onPress={shareReport}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
