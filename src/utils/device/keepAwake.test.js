import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

describe.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s', (methodName, libraryFunction) => {
  test('passes its tag to the library', async () => {
    await createKeepAwake()[methodName]('capture');
    expect(libraryFunction).toHaveBeenLastCalledWith('capture');
  });

  test('resolves when the Android activity is destroyed', async () => {
    libraryFunction.mockRejectedValueOnce(new Error('The activity is no longer available.'));
    await expect(createKeepAwake()[methodName]('capture')).resolves.toBeUndefined();
  });
});
