import { useWindowDimensions } from 'react-native';

// The preview is the size of the window, raised by this share of it so that its centre clears the sheet.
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
