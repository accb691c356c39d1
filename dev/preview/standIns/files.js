import { detectMime, DOCUMENT_MIMES, SIGNATURE_BYTE_COUNT } from '../../../src/adapters/mime';
import { createFileStore } from './fileStore';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

const uploads = createFileStore('preview.uploads');
const downloads = createFileStore('preview.downloads');

const readBlob = async (uri) => (await fetch(uri)).blob();

/** Resolves to `{ uri, mime, size }` of `blob`, with `mime` detected from its content. */
export async function createFileInfo(blob) {
  const signature = await blob.slice(0, SIGNATURE_BYTE_COUNT).arrayBuffer();
  const mime = detectMime(new Uint8Array(signature));
  return { uri: URL.createObjectURL(blob), mime, size: blob.size };
}

async function pickDocument() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = DOCUMENT_MIMES.join(',');
  input.hidden = true;
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const [file] = input.files;
  return file ? createFileInfo(file) : null;
}

async function compressImage(uri) {
  const blob = await readBlob(uri);
  const image = await createImageBitmap(blob);
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  const type = blob.type === 'image/png' ? 'image/png' : 'image/jpeg';
  return createFileInfo(await canvas.convertToBlob({ type, quality: JPEG_QUALITY }));
}

async function storeFile(uri, fileName) {
  await uploads.writeFile(fileName, await readBlob(uri));
}

async function createUploadPart(fileName, mime) {
  const uri = await uploads.getUri(fileName);
  return uri ? new File([await readBlob(uri)], fileName, { type: mime }) : null;
}

async function downloadFile({ url, headers, fileName }) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Download failed: response has status ${response.status}`);
  await downloads.writeFile(fileName, await response.blob());
  return downloads.getUri(fileName);
}

export const files = {
  pickDocument,
  compressImage,
  storeFile,
  deleteCacheFile: async (uri) => URL.revokeObjectURL(uri),
  getStoredUri: uploads.getUri,
  listStoredFiles: uploads.listFiles,
  deleteStoredFile: uploads.deleteFile,
  createUploadPart,
  downloadFile,
  getDownloadedUri: downloads.getUri,
  clearDownloads: downloads.deleteAll,
};
