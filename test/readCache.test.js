import { act, screen } from '@testing-library/react-native';

import { buildCustomerCreate } from './support/actions';
import {
  advanceSeconds,
  CUSTOMER,
  pressLabel,
  pressText,
  renderApp,
  setOnline,
  suspendApp,
} from './support/renderApp';

const PREFETCHED_PATHS = ['/customers', '/vehicles', '/devices'];
const NEW_CUSTOMER = { ...CUSTOMER, id: 'dairy', name: 'Hilltop Dairy' };

let phone;
let server;
let services;

function listRequestedPaths() {
  return server.readRequests.map(({ path }) => path);
}

async function syncNewCustomer() {
  const { queue } = services.workspaceStore.getState().workspace;
  server.reads['/customers'] = { items: [NEW_CUSTOMER, CUSTOMER], nextCursor: null };
  await act(() => queue.enqueue(buildCustomerCreate(NEW_CUSTOMER.id, NEW_CUSTOMER)));
  await advanceSeconds(1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ phone, server, services } = await renderApp());
  server.readRequests = [];
});

test.each([
  [1, []],
  [16, PREFETCHED_PATHS],
])('a return after %i minutes in the background prefetches %j', async (minutes, expectedPaths) => {
  await suspendApp(minutes * 60);

  expect(listRequestedPaths().filter((path) => PREFETCHED_PATHS.includes(path))).toEqual(
    expectedPaths,
  );
});

test('a synced change refetches only the visible screen and the reminders', async () => {
  await pressText('Accounts');
  server.readRequests = [];

  await syncNewCustomer();

  expect(listRequestedPaths().sort()).toEqual(['/customers', '/renewals/calendar']);
});

test("a record that syncs during a list's first request is listed", async () => {
  server.latencyMs = 5000;
  await pressText('Accounts');
  server.latencyMs = 0;

  await syncNewCustomer();
  await advanceSeconds(5);

  expect(screen.getByText(NEW_CUSTOMER.name)).toBeOnTheScreen();
});

test('a prefetched record that later answers 404 is not listed offline', async () => {
  await pressText('Accounts', CUSTOMER.name);
  server.reads['/customers'] = { items: [], nextCursor: null };
  await pressLabel('Go back');

  await setOnline(phone, false);

  expect(screen.queryByText(CUSTOMER.name)).toBeNull();
});
