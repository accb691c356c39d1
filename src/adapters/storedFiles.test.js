import { storedFiles } from './storedFiles';
import { Directory, fileContents, Paths, resetFileSystem } from '../../test/support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/fakeFileSystem'));

const SOURCE_URI = 'file:///cache/photo.jpg';

beforeEach(() => {
  resetFileSystem();
  fileContents.set(SOURCE_URI, 'photo');
});

test('keeps a stored file when the system empties the cache', async () => {
  await storedFiles.storeFile(SOURCE_URI, 'permit.jpg');
  new Directory(Paths.cache).delete();

  expect(fileContents.get(await storedFiles.getStoredUri('permit.jpg'))).toBe('photo');
});

test('deletes the source of a stored file, and keeps the copy', async () => {
  await storedFiles.storeFile(SOURCE_URI, 'permit.jpg');
  await storedFiles.deleteCacheFile(SOURCE_URI);

  expect([...fileContents.keys()]).toEqual(['file:///document/uploads/permit.jpg']);
});

test('overwrites a stored file of the same name', async () => {
  await storedFiles.storeFile(SOURCE_URI, 'permit.jpg');
  fileContents.set(SOURCE_URI, 'second photo');
  await storedFiles.storeFile(SOURCE_URI, 'permit.jpg');

  expect(fileContents.get(await storedFiles.getStoredUri('permit.jpg'))).toBe('second photo');
});

test('lists no files before the directory exists', async () => {
  expect(await storedFiles.listStoredFiles()).toEqual([]);
});

test('deletes only the named file', async () => {
  await storedFiles.storeFile(SOURCE_URI, 'permit.jpg');
  await storedFiles.storeFile(SOURCE_URI, 'insurance.jpg');
  await storedFiles.deleteStoredFile('permit.jpg');

  expect(await storedFiles.listStoredFiles()).toEqual(['insurance.jpg']);
});

test('ignores the deletion of a missing file', async () => {
  await expect(storedFiles.deleteStoredFile('permit.jpg')).resolves.toBeUndefined();
});

test("creates an upload part in React Native's FormData format", async () => {
  await storedFiles.storeFile(SOURCE_URI, 'permit.jpg');

  expect(await storedFiles.createUploadPart('permit.jpg', 'image/jpeg')).toEqual({
    uri: 'file:///document/uploads/permit.jpg',
    name: 'permit.jpg',
    type: 'image/jpeg',
  });
});

test('creates no upload part for a missing file', async () => {
  expect(await storedFiles.createUploadPart('permit.jpg', 'image/jpeg')).toBeNull();
});
