import { downloads } from './downloads';
import { File, fileContents, resetFileSystem } from '../../test/support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/fakeFileSystem'));

const REQUEST = {
  url: 'https://api.example/certificate',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Certificate KA01AB1234.pdf',
};

function mockResponse(body, error) {
  File.downloadFileAsync = async (_url, destination) => {
    destination.write(body);
    if (error) throw error;
  };
}

beforeEach(() => {
  resetFileSystem();
  mockResponse('first');
});

test('overwrites an earlier download of the same name', async () => {
  await downloads.downloadFile(REQUEST);
  mockResponse('second');

  expect(fileContents.get(await downloads.downloadFile(REQUEST))).toBe('second');
});

test('leaves no file after an interrupted download', async () => {
  mockResponse('fir', new Error('connection reset'));

  await expect(downloads.downloadFile(REQUEST)).rejects.toThrow('connection reset');
  expect(fileContents.size).toBe(0);
});

test('keeps the earlier download when its replacement fails', async () => {
  const uri = await downloads.downloadFile(REQUEST);
  mockResponse('sec', new Error('connection reset'));

  await expect(downloads.downloadFile(REQUEST)).rejects.toThrow('connection reset');
  expect(fileContents.get(uri)).toBe('first');
});

test('keeps concurrent downloads separate', async () => {
  const firstDownload = downloads.downloadFile(REQUEST);
  mockResponse('second');
  const secondDownload = downloads.downloadFile({ ...REQUEST, fileName: 'Permit.pdf' });
  const uris = await Promise.all([firstDownload, secondDownload]);

  expect(uris.map((uri) => fileContents.get(uri))).toEqual(['first', 'second']);
});

test('replaces unsafe characters in the file name', async () => {
  const fileName = 'Permit [2026/27].pdf';
  await downloads.downloadFile({ ...REQUEST, fileName });

  expect(await downloads.getDownloadedUri(fileName)).toBe(
    'file:///cache/downloads/Permit _2026_27_.pdf',
  );
});

test('finds no download after clearing', async () => {
  await downloads.downloadFile(REQUEST);
  await downloads.clearDownloads();

  expect(await downloads.getDownloadedUri(REQUEST.fileName)).toBeNull();
});

test('clears without an error before the first download', async () => {
  await expect(downloads.clearDownloads()).resolves.toBeUndefined();
});
