import { useCallback, useEffect, useState } from 'react';

import { useServices } from './useServices';

/**
 * Tracks the permission of `source` (audioSource or cameraSource). `status` is "unknown" until
 * `requestPermission` is called, then "granted" or "denied". Returning from Settings rechecks
 * a denial without prompting.
 */
export function usePermission(source) {
  const { appState } = useServices();
  const [status, setStatus] = useState('unknown');

  const requestPermission = useCallback(async () => {
    const isGranted = await ensurePermission(source).catch(() => false);
    setStatus(isGranted ? 'granted' : 'denied');
    return isGranted;
  }, [source]);

  useEffect(() => {
    if (status !== 'denied') return undefined;
    return appState.subscribe(async (appStatus) => {
      if (appStatus !== 'active') return;
      if ((await source.getPermission().catch(() => 'denied')) === 'granted') setStatus('granted');
    });
  }, [appState, source, status]);

  return { status, requestPermission };
}

// On Android even a request that is already granted sends the app to the background.
async function ensurePermission(source) {
  if ((await source.getPermission()) === 'granted') return true;
  return (await source.requestPermission()) === 'granted';
}
