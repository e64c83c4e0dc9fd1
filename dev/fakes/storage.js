import { throwInjectedFailure, waitForDelay } from './faults';

/** In-memory storage that starts with `initialItems`. Tests inject faults through `behaviour`. */
export function createFakeStorage({ clock, initialItems = {} } = {}) {
  const items = new Map(Object.entries(initialItems));
  const behaviour = { readDelayMs: 0, writeDelayMs: 0, readFailureCount: 0, writeFailureCount: 0 };
  let writeCount = 0;

  return {
    async getItem(key) {
      await waitForDelay(clock, behaviour.readDelayMs);
      throwInjectedFailure(behaviour, 'readFailureCount');
      return items.get(key) ?? null;
    },
    async setItem(key, text) {
      await waitForDelay(clock, behaviour.writeDelayMs);
      throwInjectedFailure(behaviour, 'writeFailureCount');
      items.set(key, text);
      writeCount++;
    },
    behaviour,
    items,
    getWriteCount: () => writeCount,
  };
}
