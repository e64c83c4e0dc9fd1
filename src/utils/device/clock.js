/** The system time in epoch milliseconds, and timers. */
export function createClock() {
  return {
    now: () => Date.now(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  };
}
