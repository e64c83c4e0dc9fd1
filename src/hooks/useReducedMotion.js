import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useReducedMotion() {
  const { accessibility } = useServices();
  return useSyncExternalStore(
    accessibility.subscribeToReducedMotion,
    accessibility.isMotionReduced,
  );
}
