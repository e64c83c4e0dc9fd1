import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls `onBack` for Android's Back button. Without `onBack`, the system handles the button. */
export function useBackHandler(onBack) {
  const { backButton } = useServices();
  const isEnabled = Boolean(onBack);
  const callLatestOnBack = useEffectEvent(() => onBack());
  useEffect(
    () => (isEnabled ? backButton.subscribe(() => callLatestOnBack()) : undefined),
    [backButton, isEnabled],
  );
}
