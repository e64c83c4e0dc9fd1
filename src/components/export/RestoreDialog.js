import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { restoreBackup } from '../../utils/export/backupActions';
import { describeConflicts, describeRestore, listAdditions } from '../../utils/wording/backup';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';

function AdditionList({ merge }) {
  return (
    <Card color="background">
      {listAdditions(merge).map(({ title, valueText }) => (
        <Row
          key={title}
          isWrapping
          style={styles.addition}
          accessible
          role="group"
          aria-label={`${title}: ${valueText}`}
        >
          <AppText>{title}</AppText>
          <AppText variant="bodyStrong" color="accent">
            {valueText}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

/** Says what the backup in `preview` would add, and adds it once the user agrees. */
export function RestoreDialog({ preview, onClose }) {
  const { runSave, isSaving, errorMessage } = useSave();
  const showToast = useToast();
  const { backup, merge } = preview;
  const conflicts = describeConflicts(merge);

  async function confirmRestore() {
    if (!(await runSave(restoreBackup(backup)))) return;
    onClose();
    showToast('Backup restored');
  }

  return (
    <Dialog {...describeRestore(preview)} isBusy={isSaving} onDismiss={onClose}>
      {merge.hasAdditions && <AdditionList merge={merge} />}
      {conflicts && <Notice tone="warning" icon={Info} {...conflicts} />}
      <ErrorNotice message={errorMessage} />
      {merge.hasAdditions && <Button label="Restore" isBusy={isSaving} onPress={confirmRestore} />}
      <Button
        label={merge.hasAdditions ? 'Cancel' : 'Close'}
        variant="secondary"
        isDisabled={isSaving}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  addition: { justifyContent: 'space-between', rowGap: 0 },
});
