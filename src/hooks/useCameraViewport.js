import { useWindowDimensions } from 'react-native';

// The preview is as large as the window, and raised so that its centre clears the sheet.
const VIEWPORT_OFFSET_RATIO = 0.19;

/** Returns the frame that the camera preview and its markers share. */
export function useCameraViewport() {
  const { width, height } = useWindowDimensions();
  return {
    position: 'absolute',
    left: 0,
    top: -Math.round(VIEWPORT_OFFSET_RATIO * height),
    width,
    height,
  };
}
