import Share from 'lucide-react-native/icons/share';

import { useFileShare } from '../../hooks/useFileShare';
import { getTestSoundFile } from '../../utils/export/exportFiles';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';

/** Opens the share sheet with the test signal's file, for a phone that does not have the app. */
export function ShareTestSoundButton() {
  const { isBusy, hasFailed, shareFile } = useFileShare();

  return (
    <>
      <ErrorNotice message={hasFailed && 'Could not share the file; try again'} />
      <Button
        label="Send the sound file"
        icon={Share}
        variant="tonal"
        isCompact
        isBusy={isBusy}
        onPress={() => shareFile(getTestSoundFile)}
      />
    </>
  );
}
