import * as fc from 'fast-check';

import { getBlockedActions } from '../src/sync/actionOrder';
import {
  buildCustomerCreate,
  buildDocumentCreate,
  buildVehicleCreate,
  buildVehicleUpdate,
} from './support/actions';
import { SyncHarness } from './support/SyncHarness';

// The 1,000 runs take 40 s on an idle machine, and several times that on a busy one.
jest.setTimeout(600_000);

const faultArbitrary = fc.constantFrom(500, 503, 'lostRequest', 'lostResponse');
const eventArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ saves: fc.constantFrom('customer', 'vehicle', 'edit', 'document') }),
  },
  { weight: 2, arbitrary: fc.record({ elapsedSeconds: fc.constantFrom(0.1, 0.3, 3, 100) }) },
  fc.record({ isOnline: fc.boolean() }),
  fc.record({ faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 6 }) }),
  fc.constant({ restarts: true }),
);

/** Builds an action of that kind, or the parent that it lacks. `marker` tells its write apart. */
async function buildAction(app, kind, earlier) {
  const marker = `action-${earlier.length}`;
  const findLastId = (type) => earlier.findLast((action) => action.type === type)?.recordId;
  const customerId = findLastId('createCustomer');
  const vehicleId = findLastId('createVehicle');

  let action;
  if (kind === 'customer' || !customerId) {
    action = buildCustomerCreate(marker);
  } else if (kind === 'vehicle' || !vehicleId) {
    action = buildVehicleCreate(marker, customerId);
  } else if (kind === 'edit') {
    action = buildVehicleUpdate(vehicleId, {});
  } else {
    action = buildDocumentCreate(marker, vehicleId, await app.importPdf());
  }
  return { ...action, payload: { ...action.payload, marker } };
}

async function playSchedule(app, events) {
  const saved = [];
  for (const event of events) {
    if (event.saves) {
      saved.push(await buildAction(app, event.saves, saved));
      await app.queue.enqueue(saved.at(-1));
    } else if (event.elapsedSeconds) {
      await app.advanceSeconds(event.elapsedSeconds);
    } else if (event.faults) {
      app.server.faults.push(...event.faults);
    } else if (event.restarts) {
      await app.restartApp();
    } else {
      await app.setOnline(event.isOnline);
    }
  }
  await app.setOnline(true);
  await app.advanceSeconds(3600);
  return saved;
}

test('under any schedule of faults, each action is applied once or has visibly failed', async () => {
  jest.useFakeTimers();
  const getMarkers = (actions) => actions.map((action) => action.payload.marker);

  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { minLength: 5, maxLength: 25 }),
    async (events) => {
      jest.clearAllTimers();
      const app = await SyncHarness.start();
      // With latency, restarts and disconnects also land in the middle of a request.
      app.server.latencyMs = 200;

      const saved = await playSchedule(app, events);

      const applied = app.server.appliedWrites.map((write) => write.fields.marker);
      const failed = [
        ...app.actions.filter((action) => action.failure),
        ...getBlockedActions(app.actions),
      ];
      expect(applied).toEqual([...new Set(applied)]);
      expect(new Set([...applied, ...getMarkers(failed)])).toEqual(new Set(getMarkers(saved)));
      // A refusal would mean that an action overtook its parent, or lost its file.
      expect(
        app.actions.filter((action) => action.failure?.isRefusal || !failed.includes(action)),
      ).toEqual([]);
    },
  );

  await fc.assert(property, { numRuns: 1000, seed: 20270109 });
});
