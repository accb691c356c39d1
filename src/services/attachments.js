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
     * Checks a picked or photographed file, compresses an image, and copies the result out of the
     * cache directory, which the system can empty at any time.
     *
     * @returns {Promise<{ name: string, mime: string, size: number }>}
     */
    async importFile(source) {
      if (source.size === 0) {
        throw new AppError('file_unreadable');
      }
      if (source.size > MAX_FILE_BYTES) {
        throw new AppError('too_large');
      }
      if (!EXTENSIONS[source.mime]) {
        throw new AppError('unsupported_file_type');
      }
      const { uri, mime, size } =
        source.mime === PDF_MIME
          ? source
          : await files.compressImage(source.uri).catch(rejectWith('file_unreadable'));
      const name = `${ownerKey}.${generateId()}.${EXTENSIONS[mime]}`;
      await files.storeFile(uri, name).catch(rejectWith('storage_failed'));
      return { name, mime, size };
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

function rejectWith(code) {
  return () => Promise.reject(new AppError(code));
}
