const KEY_PREFIX = 'preview.secure.';

export const secureStorage = {
  getItem: async (key) => localStorage.getItem(getStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  removeItem: async (key) => localStorage.removeItem(getStorageKey(key)),
};

function getStorageKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store rejects the key "${key}"`);
  return KEY_PREFIX + key;
}
