/** Resolves after `delayMs` on `clock`, or at once for 0. */
export function waitForDelay(clock, delayMs) {
  return delayMs > 0
    ? new Promise((resolve) => clock.setTimeout(resolve, delayMs))
    : Promise.resolve();
}

/** Decrements `behaviour[counterName]` and throws, unless that count is 0. */
export function throwInjectedFailure(behaviour, counterName) {
  if (behaviour[counterName] === 0) return;
  behaviour[counterName]--;
  throw new Error(`A fake service failed because behaviour.${counterName} was above 0.`);
}
