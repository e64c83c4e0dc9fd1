import { AppState } from 'react-native';

/**
 * The status is 'active', 'background' or, on iOS under a system overlay, 'inactive'. Android also
 * reports 'background' while a permission dialog is open.
 */
export function createAppState() {
  return {
    getStatus: () => AppState.currentState,

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
