import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'iterand/';

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** JSON under the app's own keys. A missing or damaged value reads as null; a read that fails rejects. */
export const jsonStorage = {
  read: async (key) => parsed(await AsyncStorage.getItem(PREFIX + key)),
  write: (key, value) => AsyncStorage.setItem(PREFIX + key, JSON.stringify(value)),
};
