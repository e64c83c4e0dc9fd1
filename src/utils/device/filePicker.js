import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

/**
 * `pickFile` resolves to the URI of a temporary copy, which the caller deletes, or to null if the
 * user cancels.
 */
export function createFilePicker() {
  return {
    async pickFile({ mimeTypes }) {
      // The iOS picker always makes a copy, which a second one in the cache would leave behind.
      const copyToCacheDirectory = Platform.OS !== 'ios';
      const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory });
      return result.canceled ? null : result.assets[0].uri;
    },
  };
}
