import { Directory, File, Paths } from 'expo-file-system';

// Path separators, and characters that Android's URI parser or a receiving app rejects.
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|[\]^]/g;

const getDirectory = () => new Directory(Paths.cache, 'downloads');
const getFile = (fileName) =>
  new File(getDirectory(), fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '_'));

let downloadCount = 0;

/**
 * Downloads `url` into the cache as `fileName` and resolves to its URI. Rejects on a network error
 * or a non-2xx status, and then leaves an earlier download of that name in place.
 */
async function downloadFile({ url, headers, fileName }) {
  getDirectory().create({ idempotent: true });
  // Android streams into the destination, so an interrupted download would leave it truncated.
  downloadCount += 1;
  const partialFile = getFile(`${downloadCount}.partial`);
  const file = getFile(fileName);
  try {
    await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    await partialFile.move(file, { overwrite: true });
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
  return file.uri;
}

/** Resolves to the URI of a completed download, or null if it is absent. */
async function getDownloadedUri(fileName) {
  const file = getFile(fileName);
  return file.exists ? file.uri : null;
}

/** Deletes all downloads. */
async function clearDownloads() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const downloads = { downloadFile, getDownloadedUri, clearDownloads };
