import { useEffect, useRef, useState } from 'react';

import { useServices } from './useServices';

/**
 * `shareFile(createFile)` runs `createFile(services)`, a function from export/exportFiles.js, and
 * opens the share sheet. A call while one is running is ignored, and so is a file that is ready
 * only after the screen has closed.
 */
export function useFileShare() {
  const services = useServices();
  const [status, setStatus] = useState('idle');
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function shareFile(createFile) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('busy');
    try {
      const file = await createFile(services);
      if (isMountedRef.current) await services.fileSharing.shareFile(file);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    isBusy: status === 'busy',
    hasFailed: status === 'failed',
    shareFile,
    dismissFailure: () => setStatus('idle'),
  };
}
