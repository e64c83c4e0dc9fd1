import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/**
 * Keeps the screen on while any tag is active. Android rejects both calls once the activity is
 * destroyed; no window is left to keep on then, so the rejection is ignored.
 */
export function createKeepAwake() {
  return {
    activate: (tag) => activateKeepAwakeAsync(tag).catch(() => {}),
    deactivate: (tag) => deactivateKeepAwake(tag).catch(() => {}),
  };
}
