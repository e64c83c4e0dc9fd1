/** A value outside React state, so that a change re-renders only its subscribers. */
export function createValueStore(initialValue) {
  let value = initialValue;
  const listeners = new Set();
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
