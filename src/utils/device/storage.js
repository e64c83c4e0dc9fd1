import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. `getItem` resolves to null for a missing key; a failed read or write rejects. */
export function createStorage() {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, text) => AsyncStorage.setItem(key, text),
  };
}
