import { AppState } from 'react-native';

import { createAppState } from './appState';

const changeListeners = new Set();

AppState.addEventListener.mockImplementation((eventName, listener) => {
  if (eventName === 'change') changeListeners.add(listener);
  return { remove: () => changeListeners.delete(listener) };
});

function emitStatus(status) {
  AppState.currentState = status;
  changeListeners.forEach((listener) => listener(status));
}

test('returns the status at the time of the call', () => {
  const appState = createAppState();
  emitStatus('inactive');
  expect(appState.getStatus()).toBe('inactive');
});

test('reports each change until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createAppState().subscribe(listener);
  emitStatus('background');
  unsubscribe();
  emitStatus('active');
  expect(listener.mock.calls).toEqual([['background']]);
});
