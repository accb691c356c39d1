import { View } from 'react-native';

export const JPEG_FILE = { uri: 'file:///cache/scan.jpg', mime: 'image/jpeg', size: 1000 };
export const COMPRESSED_FILE = { ...JPEG_FILE, uri: 'file:///cache/compressed.jpg' };

/** A phone whose storage, files and network outlive the app, and which a test controls. */
export class FakePhone {
  storedItems = new Map();
  secureItems = new Map();
  storedFiles = new Set();
  deletedCacheUris = new Set();
  reminderPermission = { granted: true };
  reminderPromptCount = 0;
  scheduledReminders = [];
  reportedErrors = [];
  isStorageFull = false;
  /** Whether the API is unreachable although `networkState` has not noticed yet. */
  isSignalLost = false;
  /** The data of the reminder whose tap launched the app. */
  launchReminder = null;
  importDurationMs = 0;
  networkState = { isOnline: true, type: 'cellular' };

  #networkListener = null;
  #launchCount = 0;

  setNetwork(state) {
    this.networkState = { ...this.networkState, ...state };
    this.#networkListener?.(this.networkState);
  }

  /** Returns the adapters of a new launch. The previous launch is killed: its calls never return. */
  launchApp() {
    this.#networkListener?.({ isOnline: false });
    this.#launchCount += 1;
    const launchNumber = this.#launchCount;
    const whileAlive =
      (operation) =>
      async (...args) =>
        launchNumber === this.#launchCount ? operation(...args) : new Promise(() => {});
    const createStorage = (items) => ({
      getAllKeys: whileAlive(() => [...items.keys()]),
      getItem: whileAlive((key) => items.get(key) ?? null),
      removeItem: whileAlive((key) => items.delete(key)),
      setItem: whileAlive((key, value) => {
        if (this.isStorageFull) {
          throw new Error('database or disk is full');
        }
        items.set(key, value);
      }),
    });

    return {
      storage: createStorage(this.storedItems),
      secureStorage: createStorage(this.secureItems),
      network: {
        subscribe: (listener) => {
          this.#networkListener = listener;
          listener(this.networkState);
        },
        probeReachability: () => this.isSignalLost && this.setNetwork({ isOnline: false }),
      },
      files: {
        pickDocument: async () => JPEG_FILE,
        compressImage: () =>
          new Promise((resolve) => setTimeout(resolve, this.importDurationMs, COMPRESSED_FILE)),
        deleteCacheFile: async (uri) => this.deletedCacheUris.add(uri),
        getStoredUri: async (name) => (this.storedFiles.has(name) ? `file:///${name}` : null),
        storeFile: whileAlive((uri, name) => this.storedFiles.add(name)),
        listStoredFiles: async () => [...this.storedFiles],
        deleteStoredFile: whileAlive((name) => this.storedFiles.delete(name)),
        createUploadPart: async (name) => (this.storedFiles.has(name) ? name : null),
        clearDownloads: async () => {},
      },
      reminders: {
        getPermission: async () => this.reminderPermission,
        requestPermission: async () => {
          this.reminderPromptCount += 1;
        },
        clearAll: async () => {
          this.scheduledReminders = [];
        },
        replaceAll: async (reminders) => {
          this.scheduledReminders = reminders;
        },
        subscribeToTaps: (listener) => {
          if (this.launchReminder) {
            listener(this.launchReminder);
          }
          return () => {};
        },
      },
      camera: {
        usePermission: () => ({ status: 'granted' }),
        BarcodeCamera: (props) => <View {...props} testID="barcode-camera" />,
      },
      crashReporter: { captureException: (error) => this.reportedErrors.push(error) },
      haptics: { notifySuccess() {}, notifyError() {} },
      locale: { getRegionCode: () => 'IN' },
      splashScreen: { hide() {} },
      useKeepAwake() {},
    };
  }
}
