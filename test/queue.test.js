import {
  buildCustomerCreate,
  buildCustomerUpdate,
  buildDocumentCreate,
  buildVehicleCreate,
} from './support/actions';
import { SyncHarness } from './support/SyncHarness';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await SyncHarness.start();
});

describe('submitting a form', () => {
  test('resolves to the record when the server accepts it', async () => {
    await expect(app.queue.submit(buildCustomerCreate('dairy'))).resolves.toMatchObject({
      id: 'dairy',
    });
  });

  test.each([503, 500, 408, 429, 'lostRequest'])(
    'leaves the action queued after %s',
    async (fault) => {
      app.server.faults = [fault];

      await app.queue.submit(buildCustomerCreate('dairy'));

      expect(app.actions).toMatchObject([{ attempts: 1, failure: null }]);
    },
  );

  test("keeps the action when a Wi-Fi sign-in page answers in the server's place", async () => {
    app.server.faults = [{ status: 200, data: '<html>Sign in to Wi-Fi</html>' }];

    await app.queue.submit(buildCustomerCreate('dairy'));

    expect(app.actions).toHaveLength(1);
  });

  test('gives a refusal back to the form, and queues nothing', async () => {
    await app.queue.submit(buildCustomerCreate('dairy'));

    const duplicate = buildCustomerCreate('copy', { email: 'dairy@fleet.example' });

    await expect(app.queue.submit(duplicate)).rejects.toMatchObject({ code: 'customer_exists' });
    expect(app.actions).toEqual([]);
  });

  test('stops waiting for a slow server after 8 seconds', async () => {
    app.server.latencyMs = 60_000;

    const result = app.queue.submit(buildCustomerCreate('dairy'));
    await app.advanceSeconds(8);

    await expect(result).resolves.toBeNull();
  });

  test('sends nothing that could not be stored first', async () => {
    app.phone.isStorageFull = true;

    await expect(app.queue.submit(buildCustomerCreate('dairy'))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(app.server.writeRequestCount).toBe(0);
  });
});

describe('retries', () => {
  test('eight hours offline use up no attempts', async () => {
    await app.setOnline(false);
    await app.queue.submit(buildCustomerCreate('dairy'));

    await app.advanceSeconds(8 * 3600);

    expect(app.actions).toMatchObject([{ attempts: 0, failure: null }]);
  });

  test('losing the network during a request uses up no attempt', async () => {
    app.server.latencyMs = 1000;
    await app.queue.enqueue(buildCustomerCreate('dairy'));

    await app.setOnline(false);
    await app.advanceSeconds(2);

    expect(app.actions).toMatchObject([{ attempts: 0 }]);
  });

  test('each delay is longer than the last', async () => {
    app.server.faults = Array(5).fill(503);
    await app.queue.submit(buildCustomerCreate('dairy'));

    const requestCounts = [];
    for (const seconds of [1, 1, 5, 1, 17, 1]) {
      await app.advanceSeconds(seconds);
      requestCounts.push(app.server.writeRequestCount);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  describe('after a 429 with a Retry-After of 30 seconds', () => {
    beforeEach(async () => {
      app.server.faults = [
        { status: 429, headers: { 'retry-after': '30' }, data: { code: 'rate_limited' } },
      ];
      await app.queue.submit(buildCustomerCreate('dairy'));
    });

    test('the retry waits that long', async () => {
      await app.advanceSeconds(29);
      expect(app.appliedIds).toEqual([]);
      await app.advanceSeconds(1);
      expect(app.appliedIds).toEqual(['dairy']);
    });

    test('a change of network does not shorten the wait', async () => {
      app.phone.setNetwork({ type: 'wifi' });
      await app.advanceSeconds(29);

      expect(app.server.writeRequestCount).toBe(1);
    });
  });

  test('a duplicate e-mail that was corrected offline syncs without a decision', async () => {
    await app.queue.submit(buildCustomerCreate('dairy'));
    await app.setOnline(false);
    await app.queue.submit(buildCustomerCreate('school', { email: 'dairy@fleet.example' }));
    await app.queue.submit(buildCustomerUpdate('school', { email: 'school@fleet.example' }));

    await app.setOnline(true);

    expect(app.server.records.get('school')).toMatchObject({ email: 'school@fleet.example' });
  });

  test("an edit is not lost when a proxy's 404 follows the lost response to its create", async () => {
    app.server.faults = ['lostResponse', { status: 404, data: '404 page not found' }];
    await app.queue.enqueue(
      buildCustomerCreate('dairy'),
      buildCustomerUpdate('dairy', { name: 'Edited' }),
    );
    await app.advanceSeconds(60);

    await app.queue.retry(app.actions[0]);
    await app.advanceSeconds(0);

    expect(app.server.records.get('dairy').name).toBe('Edited');
  });

  test('a replayed edit does not undo a later one', async () => {
    await app.queue.submit(buildCustomerCreate('dairy'));
    app.server.faults = ['lostResponse'];
    await app.queue.submit(buildCustomerUpdate('dairy', { name: 'First edit' }));

    app.server.records.get('dairy').name = "Colleague's edit";
    await app.advanceSeconds(60);

    expect(app.server.records.get('dairy').name).toBe("Colleague's edit");
  });

  test('a customer, a vehicle and three documents made offline arrive in order after a restart', async () => {
    await app.setOnline(false);
    await app.queue.enqueue(buildCustomerCreate('dairy'), buildVehicleCreate('tanker', 'dairy'));
    for (const id of ['permit', 'insurance', 'fitness']) {
      await app.queue.enqueue(buildDocumentCreate(id, 'tanker', await app.importPdf()));
    }

    await app.restartApp();
    await app.setOnline(true);

    expect(app.appliedIds).toEqual(['dairy', 'tanker', 'permit', 'insurance', 'fitness']);
  });
});

describe('after five 503s', () => {
  beforeEach(async () => {
    app.server.faults = Array(5).fill(503);
    await app.queue.enqueue(buildCustomerCreate('dairy'), buildVehicleCreate('tanker', 'dairy'));
    await app.advanceSeconds(3600);
  });

  test('the action has failed, and its dependent waits', () => {
    expect(app.actions).toMatchObject([
      { attempts: 5, failure: { code: 'unavailable' } },
      { attempts: 0, failure: null },
    ]);
  });

  test('an unrelated action still syncs', async () => {
    await app.queue.submit(buildCustomerCreate('school'));

    expect(app.appliedIds).toEqual(['school']);
  });

  test('Retry sends the action and its dependent', async () => {
    await app.queue.retry(app.actions[0]);
    await app.advanceSeconds(0);

    expect(app.appliedIds).toEqual(['dairy', 'tanker']);
  });

  test('Discard removes the dependent too', async () => {
    await app.queue.discard(app.actions[0]);

    expect(app.actions).toEqual([]);
  });
});

describe('files', () => {
  test('an uploaded file is deleted at the next start', async () => {
    await app.queue.enqueue(buildCustomerCreate('dairy'), buildVehicleCreate('tanker', 'dairy'));
    await app.queue.submit(buildDocumentCreate('permit', 'tanker', await app.importPdf()));

    await app.restartApp();

    expect(app.phone.storedFiles.size).toBe(0);
  });

  test('a slow upload does not delay the next vehicle', async () => {
    await app.queue.submit(buildCustomerCreate('dairy'));
    await app.queue.submit(buildVehicleCreate('tanker', 'dairy'));
    app.server.latencyMs = 240_000;
    await app.queue.enqueue(buildDocumentCreate('permit', 'tanker', await app.importPdf()));
    await app.advanceSeconds(1);
    app.server.latencyMs = 0;

    await app.queue.enqueue(buildVehicleCreate('bus', 'dairy'));
    await app.advanceSeconds(1);

    expect(app.actions).toMatchObject([{ recordId: 'permit' }]);
  });

  test('an action whose file is missing fails visibly', async () => {
    await app.queue.enqueue(buildDocumentCreate('permit', 'tanker'));
    await app.advanceSeconds(0);

    expect(app.actions).toMatchObject([{ failure: { code: 'file_unreadable' } }]);
  });
});
