import { buildDocumentCreate } from './support/actions';
import { COMPRESSED_FILE, JPEG_FILE } from './support/FakePhone';
import { buildSession } from './support/FakeServer';
import { SyncHarness } from './support/SyncHarness';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await SyncHarness.start();
});

test.each([
  ['too_large', { mime: 'image/jpeg', size: 10 * 1024 * 1024 + 1 }],
  ['unsupported_file_type', { mime: 'image/heic', size: 1000 }],
  ['file_unreadable', { mime: 'application/pdf', size: 0 }],
])('importing is refused with %s', async (code, source) => {
  await expect(app.workspace.attachments.importFile(source)).rejects.toMatchObject({ code });
});

test('importing an image leaves no copy in the cache directory', async () => {
  app.workspace.attachments.importFile(JPEG_FILE);
  await app.advanceSeconds(0);

  expect(app.phone.deletedCacheUris).toEqual(new Set([JPEG_FILE.uri, COMPRESSED_FILE.uri]));
});

test('opening a file that is missing fails visibly', async () => {
  await expect(
    app.workspace.attachments.getLocalUri({ localFile: { name: 'missing.pdf' } }),
  ).rejects.toMatchObject({ code: 'file_unreadable' });
});

test("an unsent file survives a sign-out and another installer's session", async () => {
  await app.setOnline(false);
  const file = await app.importPdf();
  await app.queue.enqueue(buildDocumentCreate('permit', 'tanker', file));

  await app.signOut();
  await app.signIn(buildSession('second'));

  expect(app.phone.storedFiles).toEqual(new Set([file.name]));
});
