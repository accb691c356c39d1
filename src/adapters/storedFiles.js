import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache directory at any time, but never the document directory.
const getDirectory = () => new Directory(Paths.document, 'uploads');
const getFile = (fileName) => new File(getDirectory(), fileName);

/** Copies `uri` into durable storage. Persist `fileName`: the URI can change on an app update. */
async function storeFile(uri, fileName) {
  getDirectory().create({ idempotent: true });
  await new File(uri).copy(getFile(fileName), { overwrite: true });
}

/** Deletes the file that a picker, the camera or compression left at `uri`, if it exists. */
async function deleteCacheFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Resolves to the URI of a stored file, or null if it is missing. */
async function getStoredUri(fileName) {
  const file = getFile(fileName);
  return file.exists ? file.uri : null;
}

/** Resolves to the names of all stored files. */
async function listStoredFiles() {
  const directory = getDirectory();
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

/** Deletes a stored file if it exists. */
async function deleteStoredFile(fileName) {
  const file = getFile(fileName);
  if (file.exists) file.delete();
}

/** Resolves to the FormData value that uploads a stored file over XHR, or null if it is missing. */
async function createUploadPart(fileName, mime) {
  const uri = await getStoredUri(fileName);
  return uri ? { uri, name: fileName, type: mime } : null;
}

export const storedFiles = {
  storeFile,
  deleteCacheFile,
  getStoredUri,
  listStoredFiles,
  deleteStoredFile,
  createUploadPart,
};
