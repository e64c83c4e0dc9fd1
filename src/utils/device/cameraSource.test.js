import { render, screen } from '@testing-library/react-native';

import { createCameraSource } from './cameraSource';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestCameraPermissionsAsync: async () => ({ granted: true }),
  },
}));

test('the preview is a muted picture view of the back camera that reports its errors', () => {
  const { Preview } = createCameraSource();
  const onError = jest.fn();
  render(<Preview onError={onError} />);
  expect(screen.root.props).toEqual({
    facing: 'back',
    mode: 'picture',
    mute: true,
    onMountError: onError,
  });
});

test('the permission is the camera permission', async () => {
  const source = createCameraSource();
  expect([await source.getPermission(), await source.requestPermission()]).toEqual([
    'undetermined',
    'granted',
  ]);
});
