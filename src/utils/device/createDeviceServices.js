import { createAccessibility } from './accessibility';
import { createAppState } from './appState';
import { createAudioPlayer } from './audioPlayer';
import { createAudioSource } from './audioSource';
import { createBackButton } from './backButton';
import { createCameraSource } from './cameraSource';
import { createClock } from './clock';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { openSettings } from './openSettings';
import { createPoseSource } from './poseSource';
import { createStorage } from './storage';

export function createDeviceServices() {
  return {
    accessibility: createAccessibility(),
    appState: createAppState(),
    audioPlayer: createAudioPlayer(),
    audioSource: createAudioSource(),
    backButton: createBackButton(),
    cameraSource: createCameraSource(),
    clock: createClock(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    openSettings,
    poseSource: createPoseSource(),
    storage: createStorage(),
  };
}
