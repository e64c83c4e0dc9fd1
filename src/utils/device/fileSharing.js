import { shareAsync } from 'expo-sharing';

/**
 * `shareFile` resolves when the share sheet closes; neither platform tells a cancellation from a
 * completed share. On Android the receiving app may read the file after that, so the caller must
 * not delete it. `uri` must be a file:// URI. iOS infers the type from the file extension.
 */
export function createFileSharing() {
  return {
    shareFile: ({ uri, mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
  };
}
