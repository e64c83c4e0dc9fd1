import { notificationAsync } from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

describe.each([
  ['notifySuccess', 'success'],
  ['notifyWarning', 'warning'],
])('%s', (methodName, expectedFeedbackType) => {
  test(`plays the ${expectedFeedbackType} feedback`, async () => {
    await createHaptics()[methodName]();
    expect(notificationAsync).toHaveBeenLastCalledWith(expectedFeedbackType);
  });

  test('resolves when haptics are unavailable', async () => {
    notificationAsync.mockRejectedValueOnce(new Error('Haptics are unavailable.'));
    await expect(createHaptics()[methodName]()).resolves.toBeUndefined();
  });
});
