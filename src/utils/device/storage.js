import AsyncStorage from '@react-native-async-storage/async-storage';

// RCTReadFile in RNCAsyncStorage.mm. After either error the library drops the key from its
// in-memory manifest, and reports it as missing until the app is launched again.
const IOS_FILE_ERROR_PATTERN = /Failed to read storage file|Incorrect encoding of storage file/;

/** Text by key. `getItem` resolves to null for a missing key; a failed read or write rejects. */
export function createStorage() {
  const fileErrorsByKey = new Map();

  async function getItem(key) {
    const text = await AsyncStorage.getItem(key).catch((error) => {
      if (IOS_FILE_ERROR_PATTERN.test(error.message)) fileErrorsByKey.set(key, error);
      throw error;
    });
    // A null here would open an empty store, whose first write would replace the unread file.
    if (text === null && fileErrorsByKey.has(key)) throw fileErrorsByKey.get(key);
    return text;
  }

  return { getItem, setItem: (key, text) => AsyncStorage.setItem(key, text) };
}
