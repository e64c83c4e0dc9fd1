import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Sheet from 'lucide-react-native/icons/sheet';
import { useSelector } from 'react-redux';

import { useFileShare } from '../../hooks/useFileShare';
import { useRestore } from '../../hooks/useRestore';
import { createBackupFile, createCsvFile } from '../../utils/export/exportFiles';
import { selectRecords, selectSavedDiagnoses } from '../../utils/store/selectors';
import { formatCount } from '../../utils/wording/format';
import { BusyIndicator } from '../common/BusyIndicator';
import { ListCard, ListRow } from '../common/ListRow';
import { FailureDialog, ShareFailureDialog } from './FailureDialog';
import { RestoreDialog } from './RestoreDialog';

function ActionRow({ isBusy, isAvailable = true, onPress, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      tone={isAvailable ? 'accent' : 'neutral'}
      trailing={isBusy && <BusyIndicator label="Working" />}
      onPress={isAvailable ? onPress : undefined}
    />
  );
}

/** The part of Settings that backs up, restores and exports the stored records. */
export function DataSection() {
  const records = useSelector(selectRecords);
  const diagnoses = useSelector(selectSavedDiagnoses);
  const backupShare = useFileShare();
  const csvShare = useFileShare();
  const restore = useRestore();
  const propertyCount = records.properties.length;

  return (
    <>
      <ListCard>
        <ActionRow
          icon={HardDriveDownload}
          title="Back up"
          message={
            propertyCount > 0
              ? `${formatCount(propertyCount, 'property', 'properties')} in one file. There is no cloud copy.`
              : 'Nothing to back up yet'
          }
          isAvailable={propertyCount > 0}
          isBusy={backupShare.isBusy}
          onPress={() => backupShare.shareFile((services) => createBackupFile(services, records))}
        />
        <ActionRow
          icon={ArchiveRestore}
          title="Restore a backup"
          message="Adds, and never removes"
          isBusy={restore.isReading}
          onPress={restore.pickFile}
        />
        <ActionRow
          icon={Sheet}
          title="Export readings"
          message={diagnoses.length > 0 ? 'A spreadsheet file, with your notes' : 'No readings yet'}
          isAvailable={diagnoses.length > 0}
          isBusy={csvShare.isBusy}
          onPress={() => csvShare.shareFile((services) => createCsvFile(services, diagnoses))}
        />
      </ListCard>
      <ShareFailureDialog share={backupShare} title="Could not share the backup" />
      <ShareFailureDialog share={csvShare} title="Could not share the readings" />
      {restore.refusal && <FailureDialog {...restore.refusal} onClose={restore.closeRestore} />}
      {restore.preview && (
        <RestoreDialog preview={restore.preview} onClose={restore.closeRestore} />
      )}
    </>
  );
}
