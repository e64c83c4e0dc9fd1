import { createAccessibility } from './accessibility';
import { createAppState } from './appState';
import { createAudioPlayer } from './audioPlayer';
import { createAudioSource } from './audioSource';
import { createBackButton } from './backButton';
import { createCameraSource } from './cameraSource';
import { createClock } from './clock';
import { createFilePicker } from './filePicker';
import { createFileSharing } from './fileSharing';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { openSettings } from './openSettings';
import { createPoseSource } from './poseSource';
import { createPrinter } from './printer';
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
    filePicker: createFilePicker(),
    fileSharing: createFileSharing(),
    fileSystem: createFileSystem(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    openSettings,
    poseSource: createPoseSource(),
    printer: createPrinter(),
    storage: createStorage(),
  };
}
