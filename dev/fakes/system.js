import { createValueStore } from '../../src/utils/valueStore';

export function createFakeAppState() {
  const { getValue, setValue, subscribe } = createValueStore('active');
  return { getStatus: getValue, setStatus: setValue, subscribe };
}

export function createFakeBackButton() {
  let listeners = [];
  return {
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    /** Returns false where the system would leave the app. */
    pressBack() {
      const listener = listeners.at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}

export function createFakeAccessibility() {
  const announcements = [];

  return {
    announce: (message) => announcements.push(message),
    isMotionReduced: () => true,
    subscribeToReducedMotion: () => () => {},
    announcements,
  };
}

export function createFakeHaptics() {
  const notifications = [];
  return {
    notifySuccess: () => notifications.push('success'),
    notifyWarning: () => notifications.push('warning'),
    notifications,
  };
}

export function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    activate: (tag) => activeTags.add(tag),
    deactivate: (tag) => activeTags.delete(tag),
    isActive: () => activeTags.size > 0,
  };
}

export function createFakeOpenSettings() {
  function openSettings() {
    openSettings.callCount++;
  }
  openSettings.callCount = 0;
  return openSettings;
}
