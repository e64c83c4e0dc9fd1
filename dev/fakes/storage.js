import { waitForDelay } from './clock';

/** In-memory storage that starts with `initialItems`. Tests inject faults through `behaviour`. */
export function createFakeStorage({ clock, initialItems = {} } = {}) {
  const items = new Map(Object.entries(initialItems));
  const behaviour = { readDelayMs: 0, writeDelayMs: 0, readFailureCount: 0, writeFailureCount: 0 };
  let writeCount = 0;

  function throwInjectedFailure(counterName) {
    if (behaviour[counterName] === 0) return;
    behaviour[counterName]--;
    throw new Error(`The fake storage failed because of ${counterName}.`);
  }

  return {
    async getItem(key) {
      await waitForDelay(clock, behaviour.readDelayMs);
      throwInjectedFailure('readFailureCount');
      return items.get(key) ?? null;
    },
    async setItem(key, text) {
      await waitForDelay(clock, behaviour.writeDelayMs);
      throwInjectedFailure('writeFailureCount');
      items.set(key, text);
      writeCount++;
    },
    behaviour,
    items,
    getWriteCount: () => writeCount,
  };
}
