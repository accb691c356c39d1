import { AppError } from '../utils/errors';
import { generateId } from '../utils/records';

export const PDF_MIME = 'application/pdf';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', [PDF_MIME]: 'pdf' };

/** Manages the files of one installer's documents and photos. */
export function createAttachments({ apiUrl, getToken, ownerKey, files }) {
  async function downloadFile(path, fileName) {
    const headers = { Authorization: `Bearer ${getToken()}` };
    return files
      .downloadFile({ url: apiUrl + path, headers, fileName })
      .catch(rejectWith('download_failed'));
  }

  return {
    downloadFile,

    /**
     * Checks a picked or photographed file, compresses an image, and moves the result out of the
     * cache directory, which the system can empty at any time.
     *
     * @returns {Promise<{ name: string, mime: string, size: number }>}
     */
    async importFile(source) {
      let prepared = source;
      try {
        assertImportable(source);
        if (source.mime !== PDF_MIME) {
          prepared = await files.compressImage(source.uri).catch(rejectWith('file_unreadable'));
        }
        const { uri, mime, size } = prepared;
        const name = `${ownerKey}.${generateId()}.${EXTENSIONS[mime]}`;
        await files.storeFile(uri, name).catch(rejectWith('storage_failed'));
        return { name, mime, size };
      } finally {
        // These copies of a customer's document would otherwise remain after a sign-out.
        await Promise.allSettled([source, prepared].map(({ uri }) => files.deleteCacheFile(uri)));
      }
    },

    /** Returns a URI on the phone for a document or a photo, downloading it once if need be. */
    async getLocalUri({ id, mime, filePath, localFile }) {
      if (localFile) {
        const uri = await files.getStoredUri(localFile.name);
        if (!uri) {
          throw new AppError('file_unreadable');
        }
        return uri;
      }
      const fileName = `${id}.${EXTENSIONS[mime]}`;
      return (await files.getDownloadedUri(fileName)) ?? downloadFile(filePath, fileName);
    },

    /** Deletes this installer's files that have been uploaded, discarded or never saved. */
    async deleteUnusedFiles(namesInUse) {
      const names = await files.listStoredFiles();
      const unusedNames = names.filter(
        (name) => name.startsWith(ownerKey) && !namesInUse.includes(name),
      );
      await Promise.all(unusedNames.map((name) => files.deleteStoredFile(name)));
    },
  };
}

function assertImportable(source) {
  if (source.size === 0) {
    throw new AppError('file_unreadable');
  }
  if (source.size > MAX_FILE_BYTES) {
    throw new AppError('too_large');
  }
  if (!EXTENSIONS[source.mime]) {
    throw new AppError('unsupported_file_type');
  }
}

function rejectWith(code) {
  return () => Promise.reject(new AppError(code));
}
