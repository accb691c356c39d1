import { AppError } from '../utils/errors';

const FORMAT_VERSION = 1;

/** A JSON value in the phone's storage, with the version of its format. */
export function createStoredValue(storage, key) {
  return {
    /** Resolves to null when nothing is stored. Rejects rather than drop a value that it can't read. */
    async read() {
      const text = await storage.getItem(key);
      if (text === null) {
        return null;
      }
      const { version, value } = JSON.parse(text);
      if (version !== FORMAT_VERSION) {
        throw new Error(`Stored format version ${version} is not ${FORMAT_VERSION}.`);
      }
      return value;
    },

    async write(value) {
      try {
        await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
      } catch {
        throw new AppError('storage_failed');
      }
    },

    remove: () => storage.removeItem(key),
  };
}

/**
 * Loads a zustand store from a stored value, and writes each later change back. If the value can't
 * be read, the store keeps its initial state.
 *
 * @returns {Promise<() => void>} Stops the writes.
 */
export async function persistStore(store, storedValue, reportError) {
  await storedValue.read().then((state) => store.setState(state ?? {}), reportError);
  return store.subscribe((state) => storedValue.write(state).catch(reportError));
}
