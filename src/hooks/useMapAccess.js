import { useEffect, useState } from 'react';

import { usePermission } from './usePermission';
import { useServices } from './useServices';

/**
 * Asks for the camera, then the microphone, and finds the phone's sensor `capability`.
 * `deniedPermission` is "camera", "microphone" or null. `isReady` is true once all is in place.
 */
export function useMapAccess() {
  const { audioSource, cameraSource, poseSource } = useServices();
  const { status: cameraStatus, requestPermission: requestCamera } = usePermission(cameraSource);
  const { status: microphoneStatus, requestPermission: requestMicrophone } =
    usePermission(audioSource);
  const [capability, setCapability] = useState(null);

  useEffect(() => {
    requestCamera();
  }, [requestCamera]);

  useEffect(() => {
    if (cameraStatus === 'granted') requestMicrophone();
  }, [cameraStatus, requestMicrophone]);

  useEffect(() => {
    poseSource.getCapability().then(setCapability, () => setCapability('none'));
  }, [poseSource]);

  const statuses = { camera: cameraStatus, microphone: microphoneStatus };
  return {
    capability,
    deniedPermission: Object.keys(statuses).find((name) => statuses[name] === 'denied') ?? null,
    isReady: microphoneStatus === 'granted' && capability !== null,
  };
}
