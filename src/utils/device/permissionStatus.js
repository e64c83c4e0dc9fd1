/**
 * Returns `getPermission` and `requestPermission` for one Expo permission. Both resolve to
 * 'granted', 'denied' or 'undetermined' (a request would show the system dialog).
 *
 * Android reports `denied` with `canAskAgain` after one refusal and after a one-time grant has
 * expired. That maps to 'undetermined', except after a refusal in this process: closing the dialog
 * makes the app active and check again, which must not lead to another dialog.
 */
export function createPermissionMethods({ getResponse, requestResponse }) {
  let wasRefused = false;

  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { granted } = await requestResponse();
      wasRefused = !granted;
      return granted ? 'granted' : 'denied';
    },
  };
}
