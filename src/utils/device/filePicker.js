import { getDocumentAsync } from 'expo-document-picker';

/**
 * `pickFile` resolves to the URI of a copy in the cache, which the caller deletes, or to null if
 * the user cancels.
 */
export function createFilePicker() {
  return {
    async pickFile({ mimeTypes }) {
      const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
      return result.canceled ? null : result.assets[0].uri;
    },
  };
}
