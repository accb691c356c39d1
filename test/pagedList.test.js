import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildCustomerCreate, buildVehicleUpdate } from './support/actions';
import {
  advanceSeconds,
  DEVICE,
  pressLabel,
  pressText,
  renderApp,
  setOnline,
  VEHICLE,
} from './support/renderApp';

let devices;
let phone;
let server;
let services;

function buildPage({ cursor, limit }) {
  const endIndex = Number(cursor) + limit;
  return { items: devices.slice(Number(cursor), endIndex), nextCursor: String(endIndex) };
}

// The background prefetch asks for one status, and the screen's list for none.
function listRequestedLimits() {
  return server.readRequests
    .filter(({ path, params }) => path === '/devices' && !params.status)
    .map(({ params }) => params.limit);
}

function getListedItems() {
  return screen.UNSAFE_getByType(FlatList).props.data;
}

async function syncAction(action) {
  await act(() => services.workspaceStore.getState().workspace.queue.enqueue(action));
  await advanceSeconds(1);
}

describe('a list scrolled to 240 items', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    devices = Array.from({ length: 300 }, (_, index) => ({
      ...DEVICE,
      id: `device-${index}`,
      model: `Model ${index}`,
    }));
    ({ phone, server, services } = await renderApp({ '/devices': buildPage }));
    server.records.set(VEHICLE.id, VEHICLE);
    await pressText('Devices');
    for (let pageCount = 1; pageCount < 8; pageCount += 1) {
      await advanceSeconds(0.1);
      fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    }
    await advanceSeconds(0.1);
    server.readRequests = [];
  });

  test('requests 30 items when it is opened again', async () => {
    await pressLabel('Go back');

    await pressText('Devices');

    expect(listRequestedLimits()).toEqual([30]);
  });

  test('keeps every item when it is opened again offline', async () => {
    await pressLabel('Go back');
    await setOnline(phone, false);

    await pressText('Devices');

    expect(getListedItems()).toHaveLength(240);
  });

  test('requests nothing on a return from one of its records', async () => {
    await pressText('Model 2');

    await pressLabel('Go back');

    expect(listRequestedLimits()).toEqual([]);
  });

  test("requests nothing after a change that can't affect it", async () => {
    await syncAction(buildCustomerCreate('dairy'));

    expect(listRequestedLimits()).toEqual([]);
  });

  describe('whose records change while it is covered', () => {
    beforeEach(async () => {
      await pressText('Model 2');
      devices[239] = { ...devices[239], model: 'Changed' };
      await syncAction(buildVehicleUpdate(VEHICLE.id, { registration: 'KA01AB1234' }));
    });

    test('requests nothing until the return', () => {
      expect(listRequestedLimits()).toEqual([]);
    });

    test('refetches in the largest pages on the return', async () => {
      await pressLabel('Go back');

      expect(listRequestedLimits()).toEqual([200, 40]);
    });

    test('has the current value of every item on the return', async () => {
      await pressLabel('Go back');

      expect(getListedItems()).toEqual(devices.slice(0, 240));
    });
  });
});
