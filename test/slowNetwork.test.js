import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  CUSTOMER,
  DEVICE,
  fillFields,
  pressLabel,
  pressText,
  renderApp,
  scanCode,
  VEHICLE,
} from './support/renderApp';

let phone;
let server;

async function prepareFitting() {
  await pressText('Change Vehicle');
  await scanCode(DEVICE.serial);
  await pressText('Pick a vehicle', VEHICLE.registration);
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ phone, server } = await renderApp({ '/customers/customer': CUSTOMER }));
});

test('a request without a response brings up the offline banner', async () => {
  phone.isSignalLost = true;

  await pressText('Devices');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a list shows cached records while its response is slow', async () => {
  server.latencyMs = 15_000;

  await pressText('Accounts');
  await advanceSeconds(2);

  expect(screen.getByText(CUSTOMER.name)).toBeOnTheScreen();
});

test('a search shows cached matches while its response is slow', async () => {
  server.latencyMs = 15_000;

  await pressLabel('Search');
  await fillFields({ 'Serial, registration or customer': 'lake' });
  await advanceSeconds(2);

  expect(screen.getByText(CUSTOMER.name)).toBeOnTheScreen();
});

test("a customer's contact details stay when their vehicles fail to load", async () => {
  delete server.reads['/vehicles'];

  await pressText('Accounts', CUSTOMER.name);
  await screen.findByText('This list may be out of date');

  expect(screen.getByText(CUSTOMER.email)).toBeOnTheScreen();
});

test('a response that arrives after its screen has closed does not replace Home', async () => {
  await prepareFitting();
  server.latencyMs = 5000;
  server.faults = [
    { status: 201, data: { id: 'mapping', vehicleId: VEHICLE.id, vehicle: VEHICLE } },
  ];
  await pressText('Confirm fitting');

  await pressLabel('Go back');
  await screen.findByText(`Fitted to ${VEHICLE.registration}`, {}, { timeout: 15_000 });

  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
});

describe('a mapping change', () => {
  beforeEach(prepareFitting);

  test('says that it needs a connection after 6 seconds without a response', async () => {
    server.isUnresponsive = true;

    await pressText('Confirm fitting');
    await advanceSeconds(6);

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  test('whose outcome cannot be read back says so', async () => {
    server.reads['/healthz'] = () => {
      phone.isSignalLost = true;
      return { status: 'ok' };
    };

    await pressText('Confirm fitting');

    expect(screen.getByText('This may or may not have been saved')).toBeOnTheScreen();
  });

  test('whose request was lost says that nothing was changed', async () => {
    server.faults = ['lostRequest'];

    await pressText('Confirm fitting');

    expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
  });
});
