import { ImageManipulator } from 'expo-image-manipulator';

import { compressImage } from './compressImage';
import { fileContents, JPEG_CONTENT, PNG_CONTENT } from '../../test/support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_URI = 'file:///cache/source';
const OUTPUT_URI = 'file:///cache/output';

function mockImage({ width = 4000, height = 3000, content = JPEG_CONTENT } = {}) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async ({ format }) => {
      fileContents.set(OUTPUT_URI, format === 'png' ? PNG_CONTENT : JPEG_CONTENT);
      return { uri: OUTPUT_URI };
    }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  fileContents.set(SOURCE_URI, content);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  [4000, 3000, { width: 1600 }],
  [1200, 4000, { height: 1600 }],
])('limits the longer side of a %i x %i image', async (width, height, expectedSize) => {
  const { context } = mockImage({ width, height });
  await compressImage(SOURCE_URI);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not upscale a small image', async () => {
  const { context } = mockImage({ width: 800, height: 600 });
  await compressImage(SOURCE_URI);

  expect(context.resize).not.toHaveBeenCalled();
});

test('saves a photo as a JPEG', async () => {
  mockImage();

  expect(await compressImage(SOURCE_URI)).toEqual({
    uri: OUTPUT_URI,
    mime: 'image/jpeg',
    size: JPEG_CONTENT.length,
  });
});

test('saves a PNG as a PNG to keep its transparency', async () => {
  mockImage({ content: PNG_CONTENT });

  expect((await compressImage(SOURCE_URI)).mime).toBe('image/png');
});

test('releases native memory when saving fails', async () => {
  const { context, image } = mockImage();
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(compressImage(SOURCE_URI)).rejects.toThrow('disk full');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
