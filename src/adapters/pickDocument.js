import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { AppError } from '../utils/errors';
import { DOCUMENT_MIMES } from './mime';
import { readFileInfo } from './readFileInfo';

/**
 * Opens the system's picker for one JPEG, PNG or PDF. The caller enforces type and size limits.
 *
 * @returns {Promise<import('./readFileInfo').FileInfo | null>} A copy in the cache directory, or
 *   null if the user cancels.
 */
export async function pickDocument() {
  // On Android the picker copies on the UI thread, into a directory that Expo Go cannot read.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const result = await getDocumentAsync({ type: DOCUMENT_MIMES, copyToCacheDirectory });
  if (result.canceled) return null;

  const { uri } = result.assets[0];
  try {
    return readFileInfo(copyToCacheDirectory ? uri : await copyToCache(uri));
  } catch {
    // A cloud drive lists files that it can't deliver without a network.
    throw new AppError('file_unreadable');
  }
}

async function copyToCache(contentUri) {
  const cachedFile = new File(Paths.cache, `picked-${Date.now()}`);
  await new File(contentUri).copy(cachedFile);
  return cachedFile.uri;
}
