import { useEffect } from 'react';

import { useCapture } from './useCapture';

/** useCapture for a step of the sound map. Opening a dialog stops it, so that no tap is measured. */
export function useMapCapture(ownerDetail, isDialogOpen) {
  const capture = useCapture(`soundMap:${ownerDetail}`);
  const { stopCapture } = capture;
  useEffect(() => {
    if (isDialogOpen) stopCapture();
  }, [isDialogOpen, stopCapture]);
  return capture;
}
