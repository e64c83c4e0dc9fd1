const DEFAULT_START_MS = new Date(2027, 0, 9, 14, 0).getTime();

/** A clock that moves only through `advanceTime`, so that tests never sleep. */
export function createFakeClock(startMs = DEFAULT_START_MS) {
  const timers = new Map();
  let nowMs = startMs;
  let lastTimerId = 0;

  function findNextTimer(endMs) {
    return [...timers.values()]
      .filter(({ dueMs }) => dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  /** Runs the due timers in order, and lets the promises that each resolves settle. */
  async function advanceTime(durationMs) {
    const endMs = nowMs + durationMs;
    await settlePromises();
    for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
      timers.delete(timer.id);
      nowMs = Math.max(nowMs, timer.dueMs);
      timer.callback();
      await settlePromises();
    }
    nowMs = endMs;
  }

  return {
    now: () => nowMs,
    setTimeout(callback, delayMs) {
      const id = ++lastTimerId;
      timers.set(id, { id, callback, dueMs: nowMs + delayMs });
      return id;
    },
    clearTimeout: (timerId) => timers.delete(timerId),
    advanceTime,
    /** Moves the time without running a timer, as a blocked or suspended thread does. */
    skipTime(durationMs) {
      nowMs += durationMs;
    },
  };
}

// Longer than any chain of promises in the app.
const MICROTASK_TURN_COUNT = 50;

async function settlePromises() {
  for (let turnIndex = 0; turnIndex < MICROTASK_TURN_COUNT; turnIndex++) await null;
}
