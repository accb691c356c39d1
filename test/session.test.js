import { buildCustomerCreate } from './support/actions';
import { buildSession } from './support/FakeServer';
import { SyncHarness } from './support/SyncHarness';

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

describe('signing out', () => {
  test('clears the read cache, even with a write to it still due', async () => {
    app.workspace.queryClient.setQueryData(['customers'], 'Lakeside Logistics');
    await app.advanceSeconds(0.1);
    app.workspace.queryClient.setQueryData(['vehicles'], 'KA01AB1234');

    await app.signOut();

    expect([...app.phone.storedItems.values()].join()).not.toContain('Lakeside');
  });

  test('cancels the reminders', async () => {
    app.phone.scheduledReminders = [{ id: 'renewals' }];

    await app.signOut();

    expect(app.phone.scheduledReminders).toEqual([]);
  });

  test('lasts across a restart', async () => {
    await app.signOut();

    await app.restartApp();

    expect(app.workspace).toBeNull();
  });

  test("ends the server's session even if the stored token can't be removed", async () => {
    app.services.adapters.secureStorage.removeItem = () => Promise.reject(new Error('locked'));

    await expect(app.services.signOut()).rejects.toThrow('locked');
    await app.advanceSeconds(0);

    expect(app.server.readRequests).toContainEqual({ path: '/auth/logout' });
  });
});

describe('after the app was killed during a sign-out', () => {
  beforeEach(async () => {
    await app.setOnline(false);
    await app.queue.enqueue(buildCustomerCreate('dairy'));
    app.workspace.queryClient.setQueryData(['customers'], 'Lakeside Logistics');
    app.workspace.liveSignalsStore.getState().saveSnapshot({ deviceSerial: '356307042417529' });
    app.phone.scheduledReminders = [{ id: 'renewals' }];
    await app.advanceSeconds(5);
    app.phone.secureItems.clear();
    await app.restartApp();
    await app.advanceSeconds(0);
  });

  test('the pending actions are all that stays in storage', () => {
    expect([...app.phone.storedItems.keys()]).toEqual(['pendingActions.dealer.first']);
  });

  test('the reminders are cancelled', () => {
    expect(app.phone.scheduledReminders).toEqual([]);
  });
});
