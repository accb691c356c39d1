import { getDocumentAsync } from 'expo-document-picker';

import { pickDocument } from './pickDocument';
import {
  fileContents,
  JPEG_CONTENT,
  PDF_CONTENT,
  PNG_CONTENT,
  resetFileSystem,
} from '../../test/support/fakeFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../test/support/fakeFileSystem'));

function mockSelection(content) {
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const uri = copyToCacheDirectory ? 'file:///cache/permit.pdf' : 'content://documents/1';
    fileContents.set(uri, content);
    return { canceled: false, assets: [{ uri, mimeType: 'application/pdf', size: null }] };
  });
}

beforeEach(resetFileSystem);

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeNull();
});

test("rejects with file_unreadable when the selected file can't be opened", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'content://drive/1' }] });

  await expect(pickDocument()).rejects.toMatchObject({ code: 'file_unreadable' });
});

test('returns a copy in the cache directory', async () => {
  mockSelection(PDF_CONTENT);

  expect((await pickDocument()).uri).toContain('file:///cache/');
});

test('reads the size when the picker omits it', async () => {
  mockSelection(PDF_CONTENT);

  expect((await pickDocument()).size).toBe(PDF_CONTENT.length);
});

test.each([
  ['a PDF', PDF_CONTENT, 'application/pdf'],
  ['a PDF after a byte-order mark', `\xef\xbb\xbf\r\n${PDF_CONTENT}`, 'application/pdf'],
  ['a JPEG', JPEG_CONTENT, 'image/jpeg'],
  ['a PNG', PNG_CONTENT, 'image/png'],
  ['a text file', 'plain text', 'application/octet-stream'],
  ['an empty file', '', 'application/octet-stream'],
])('detects the type of %s from its content', async (_name, content, expectedMime) => {
  mockSelection(content);

  expect((await pickDocument()).mime).toBe(expectedMime);
});
