import { SyncHarness } from './support/SyncHarness';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await SyncHarness.start();
});

describe('a corrupt stored value', () => {
  // The query persister logs a failed restore.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });

  test.each([
    'readCache.dealer.first',
    'liveSignals.dealer.first',
    'drafts.dealer.first',
    'serverClock',
  ])('under %s does not block start-up', async (key) => {
    app.phone.storedItems.set(key, '{"truncated');

    await app.restartApp();

    expect(app.workspace).not.toBeNull();
  });

  test('in the read cache is replaced by later responses', async () => {
    app.phone.storedItems.set('readCache.dealer.first', '{"truncated');
    await app.restartApp();

    app.workspace.queryClient.setQueryData(['summary'], 'Lakeside Logistics');
    await app.advanceSeconds(5);

    expect(app.phone.storedItems.get('readCache.dealer.first')).toContain('Lakeside');
  });
});

describe('with a queue in an unknown format', () => {
  let file;

  beforeEach(async () => {
    file = await app.importPdf();
    app.workspace.queryClient.setQueryData(['summary'], 'Lakeside Logistics');
    await app.advanceSeconds(5);
    app.phone.storedItems.set('pendingActions.dealer.first', '{"version":2,"value":[]}');
    await app.restartApp();
  });

  test('the workspace does not open, so that the queue is not overwritten', () => {
    expect(app.services.workspaceStore.getState()).toMatchObject({
      workspace: null,
      openError: expect.any(Error),
    });
  });

  test('trying again keeps the read cache', async () => {
    await app.services.reopenWorkspace();

    expect(app.phone.storedItems.has('readCache.dealer.first')).toBe(true);
  });

  test('signing out clears the read cache', async () => {
    await app.signOut();

    expect(app.phone.storedItems.has('readCache.dealer.first')).toBe(false);
  });

  test('signing out keeps the files that the queue may name', async () => {
    await app.signOut();

    expect(app.phone.storedFiles).toEqual(new Set([file.name]));
  });
});
