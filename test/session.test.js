import { buildCustomerCreate } from './support/actions';
import { buildSession } from './support/FakeServer';
import { SyncHarness } from './support/SyncHarness';

const QUEUE_KEY = 'pendingActions.dealer.first';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await SyncHarness.start();
});

describe('when the session expires with work queued', () => {
  beforeEach(async () => {
    app.server.expiredTokens.add('first-token');
    await app.queue.submit(buildCustomerCreate('dairy'));
    await app.advanceSeconds(600);
  });

  test('the installer is signed out', () => {
    expect(app.workspace).toBeNull();
  });

  test('the work is sent once the same installer signs in', async () => {
    await app.signIn(buildSession('first', 'new-token'));

    expect(app.server.appliedWrites).toMatchObject([{ id: 'dairy', token: 'new-token' }]);
  });

  test('another installer does not see it', async () => {
    await app.setOnline(false);

    await app.signIn(buildSession('second'));

    expect(app.actions).toEqual([]);
  });

  test('another installer does not send it', async () => {
    await app.signIn(buildSession('second'));
    await app.advanceSeconds(600);

    expect(app.appliedIds).toEqual([]);
  });
});

test('a 401 that arrives before the response to a password change keeps the session', async () => {
  app.server.latencyMs = 2000;
  app.workspace.changePassword({ newPassword: 'a new password' });
  await app.advanceSeconds(1);
  app.server.latencyMs = 0;

  await app.queue.submit(buildCustomerCreate('dairy'));
  await app.advanceSeconds(5);

  expect(app.server.appliedWrites).toMatchObject([{ id: 'dairy', token: 'new-token' }]);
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

describe('signing out', () => {
  async function signOut() {
    await app.services.signOut();
    await app.advanceSeconds(5);
  }

  test('clears the read cache, even with a write to it still due', async () => {
    app.workspace.queryClient.setQueryData(['customers'], 'Lakeside Logistics');
    await app.advanceSeconds(0.1);
    app.workspace.queryClient.setQueryData(['vehicles'], 'KA01AB1234');

    await signOut();

    expect([...app.phone.storedItems.values()].join()).not.toContain('Lakeside');
  });

  test('cancels the reminders', async () => {
    app.phone.scheduledReminders = [{ id: 'renewals' }];

    await signOut();

    expect(app.phone.scheduledReminders).toEqual([]);
  });

  test('lasts across a restart', async () => {
    await signOut();

    await app.restartApp();

    expect(app.workspace).toBeNull();
  });
});

describe('the stored queue', () => {
  test('is read in format version 1', async () => {
    app.phone.storedItems.set(
      QUEUE_KEY,
      `{"version":1,"value":[{"id":"action","type":"createCustomer","recordId":"dairy",
        "payload":{"name":"Hilltop Dairy"},"display":{"subject":"Hilltop Dairy"},
        "createdAt":"2027-01-09T10:00:00.000Z","attempts":2,"failure":null}]}`,
    );

    await app.restartApp();
    await app.advanceSeconds(0);

    expect(app.server.records.get('dairy')).toEqual({ id: 'dairy', name: 'Hilltop Dairy' });
  });

  test('in an unknown format stops the app from opening, so that it is not overwritten', async () => {
    app.phone.storedItems.set(QUEUE_KEY, '{"version":2,"value":[]}');

    await app.restartApp();

    expect(app.services.workspaceStore.getState()).toMatchObject({
      workspace: null,
      openError: expect.any(Error),
    });
  });
});
