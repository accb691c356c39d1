import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { readFileInfo } from './readFileInfo';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

/**
 * Saves an upright copy of the image, at most 1600 px on its longer side, as a JPEG. A PNG stays
 * a PNG: Android's JPEG encoder turns transparent pixels black, and the library cannot fill a
 * background on a phone.
 *
 * @returns {Promise<import('./readFileInfo').FileInfo>}
 */
export async function compressImage(uri) {
  const format = readFileInfo(uri).mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  let original;
  let resized;
  try {
    // The rendered dimensions already reflect the EXIF orientation.
    original = await context.renderAsync();
    const longerSide = original.width >= original.height ? 'width' : 'height';
    if (original[longerSide] > MAX_SIDE_PX) context.resize({ [longerSide]: MAX_SIDE_PX });

    resized = await context.renderAsync();
    const saved = await resized.saveAsync({ format, compress: JPEG_QUALITY });
    return readFileInfo(saved.uri);
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    resized?.release();
    original?.release();
    context.release();
  }
}
