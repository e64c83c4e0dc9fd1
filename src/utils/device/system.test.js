import { AccessibilityInfo, BackHandler } from 'react-native';

import { createAccessibility } from './accessibility';
import { createBackButton } from './backButton';

test('a Back subscriber consumes the press', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createBackButton().subscribe(listener);
  const [, handlePress] = addEventListener.mock.calls[0];
  expect(handlePress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reduced motion starts from the system setting', async () => {
  const settingPromise = Promise.resolve(true);
  AccessibilityInfo.isReduceMotionEnabled.mockReturnValueOnce(settingPromise);
  const accessibility = createAccessibility();
  await settingPromise;
  expect(accessibility.isMotionReduced()).toBe(true);
});

test('an announcement waits for the current speech', () => {
  createAccessibility().announce('Diagnosis saved');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Diagnosis saved',
    { queue: true },
  );
});
