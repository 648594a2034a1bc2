import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const STORAGE_KEY = 'credentials';
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  read: () => getItemAsync(STORAGE_KEY, OPTIONS),
  write: (value) => setItemAsync(STORAGE_KEY, value, OPTIONS),
  clear: () => deleteItemAsync(STORAGE_KEY, OPTIONS),
};
