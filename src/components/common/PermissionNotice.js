import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';

import { useServices } from '../../hooks/useServices';
import { Button } from './Button';
import { Notice } from './Notice';

const EXPLANATIONS = {
  microphone: {
    icon: MicOff,
    title: 'Microphone access is off',
    message:
      'Hushgrade needs the microphone to measure sound. It keeps only numbers: nothing is recorded or sent anywhere.',
  },
  camera: {
    icon: CameraOff,
    title: 'Camera access is off',
    message:
      'The map draws loud spots over the camera view. No picture or video is saved or sent anywhere.',
  },
};

/** Explains a denied `permission` ("microphone" or "camera") and offers the system settings. */
export function PermissionNotice({ permission }) {
  const { openSettings } = useServices();
  return (
    <Notice tone="warning" isAnnounced {...EXPLANATIONS[permission]}>
      <Button label="Open settings" isCompact onPress={openSettings} />
    </Notice>
  );
}
