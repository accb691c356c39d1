const CACHE_KEY_PATTERN = /^(readCache|liveSignals)\./;

/** Removes every installer's copies of the server's data: responses, downloads and reminders. */
export async function clearCaches({ storage, files, reminders }) {
  const cacheKeys = (await storage.getAllKeys()).filter((key) => CACHE_KEY_PATTERN.test(key));
  await Promise.all([
    ...cacheKeys.map((key) => storage.removeItem(key)),
    files.clearDownloads(),
    reminders.clearAll(),
  ]);
}
