const CONFIRMATION_MS = 500;

/**
 * One restartable timeout that calls `onTimeout(reason)`. Its last CONFIRMATION_MS are a second
 * timer: after a blocked thread, an overdue timer may run before the events that were queued
 * meanwhile, and those must be able to restart it first.
 */
export function createWatchdog(clock, onTimeout) {
  let timeoutId = null;

  function cancelTimeout() {
    clock.clearTimeout(timeoutId);
  }

  function restartTimeout(timeoutMs, reason) {
    cancelTimeout();
    timeoutId = clock.setTimeout(() => {
      timeoutId = clock.setTimeout(() => onTimeout(reason), CONFIRMATION_MS);
    }, timeoutMs - CONFIRMATION_MS);
  }

  return { restartTimeout, cancelTimeout };
}
