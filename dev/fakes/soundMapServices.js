import { createScriptedUser } from '../soundMap/scriptedUser';
import { createFakeCameraSource } from './cameraSource';
import { createFakePoseSource } from './poseSource';

/** The camera and the sensors of one phone, in the hand of a scripted user. */
export function createFakeSoundMapServices({ scenario, clock, getState }) {
  const user = createScriptedUser({ clock, getState });
  return {
    cameraSource: createFakeCameraSource({ user, permissionAnswer: scenario.cameraPermission }),
    poseSource: createFakePoseSource({ clock, user, capability: scenario.sensorCapability }),
  };
}
