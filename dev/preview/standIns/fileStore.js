const fileNamesByUri = new Map();

/** Returns the name of the file behind a URI from `getUri`, or undefined for any other URI. */
export const getFileName = (uri) => fileNamesByUri.get(uri);

/** Returns a directory of blobs that survives a reload, in the Cache API. */
export function createFileStore(cacheName) {
  // A file keeps one object URL, as it keeps one path on a phone.
  const urisByFileName = new Map();
  const getKey = (fileName) => `/${encodeURIComponent(fileName)}`;

  return {
    async writeFile(fileName, blob) {
      const cache = await caches.open(cacheName);
      await cache.put(getKey(fileName), new Response(blob));
      urisByFileName.delete(fileName);
    },

    async getUri(fileName) {
      const response = await caches.match(getKey(fileName), { cacheName });
      if (!response) return null;
      if (!urisByFileName.has(fileName)) {
        const uri = URL.createObjectURL(await response.blob());
        urisByFileName.set(fileName, uri);
        fileNamesByUri.set(uri, fileName);
      }
      return urisByFileName.get(fileName);
    },

    async listFiles() {
      const cache = await caches.open(cacheName);
      const requests = await cache.keys();
      return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
    },

    async deleteFile(fileName) {
      const cache = await caches.open(cacheName);
      await cache.delete(getKey(fileName));
    },

    async deleteAll() {
      await caches.delete(cacheName);
    },
  };
}
