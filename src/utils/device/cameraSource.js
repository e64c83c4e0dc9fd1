import { Camera, CameraView } from 'expo-camera';
import { createPermissionMethods } from './permissionStatus';

// Picture mode with `mute` leaves the microphone alone. Without `ratio` the preview fills its view,
// as the projection assumes. The view has no ref, so nothing can take a picture or a video.
function Preview({ style, onError }) {
  return <CameraView style={style} facing="back" mode="picture" mute onMountError={onError} />;
}

/** The back camera. It is open only while a `Preview` is mounted. */
export function createCameraSource() {
  return {
    ...createPermissionMethods({
      getResponse: Camera.getCameraPermissionsAsync,
      requestResponse: Camera.requestCameraPermissionsAsync,
    }),
    Preview,
  };
}
