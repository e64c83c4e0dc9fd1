import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';

/** Opens the share sheet with the test signal's file, for a phone that does not have the app. */
export function ShareTestSoundButton() {
  const { audioPlayer, fileSharing } = useServices();
  const [status, setStatus] = useState('idle');

  async function shareFile() {
    setStatus('sharing');
    try {
      const uri = await audioPlayer.getFileUri();
      await fileSharing.shareFile({ uri, mimeType: 'audio/wav', dialogTitle: 'Test sound' });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <ErrorNotice message={status === 'failed' && 'Could not share the file; try again'} />
      <Button
        label="Send the sound file"
        icon={Share}
        variant="tonal"
        isCompact
        isBusy={status === 'sharing'}
        onPress={shareFile}
      />
    </>
  );
}
