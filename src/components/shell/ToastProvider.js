import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { ToastContext, ToastMessageContext } from '../../hooks/useToast';

const TOAST_DURATION_MS = 3500;

/** Holds and announces the current toast. Each screen draws it above its own buttons. */
export function ToastProvider({ children }) {
  const { accessibility, clock } = useServices();
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    accessibility.announce(toast.message);
    const timeoutId = clock.setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clock.clearTimeout(timeoutId);
  }, [accessibility, clock, toast]);

  return (
    <ToastContext value={showToast}>
      <ToastMessageContext value={toast?.message}>{children}</ToastMessageContext>
    </ToastContext>
  );
}
