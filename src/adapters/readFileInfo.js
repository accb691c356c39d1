import { File, FileMode } from 'expo-file-system';

import { detectMime, SIGNATURE_BYTE_COUNT } from './mime';

/** @typedef {{ uri: string, mime: string, size: number }} FileInfo `size` is in bytes. */

/**
 * Reads `mime` and `size` from the file's content. The document picker derives the type from the
 * file extension, and on Android it can omit both.
 *
 * @returns {FileInfo}
 */
export function readFileInfo(uri) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { uri, mime: detectMime(handle.readBytes(SIGNATURE_BYTE_COUNT)), size: file.size };
  } finally {
    handle.close();
  }
}
