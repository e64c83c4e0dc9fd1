import { useEffect, useRef, useState } from 'react';

import { useServices } from './useServices';

/**
 * `shareFile(createFile)` runs `createFile(services)`, a function from export/exportFiles.js, and
 * opens the share sheet. It resolves to false after a failure and for a call while one is running.
 * A file that is ready only after the screen has closed is not shared.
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
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setStatus('busy');
    try {
      const file = await createFile(services);
      if (isMountedRef.current) await services.fileSharing.shareFile(file);
      setStatus('idle');
      return true;
    } catch {
      setStatus('failed');
      return false;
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
