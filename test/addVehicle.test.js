import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  CUSTOMER,
  DEVICE,
  fillFields,
  pressLabel,
  pressText,
  renderApp,
  restartApp,
  scanCode,
  setOnline,
} from './support/renderApp';

const DUPLICATE_RESPONSE = { status: 409, data: { code: 'vehicle_exists', vehicleId: 'vehicle' } };

let phone;
let server;

async function openDocumentsStep(payload = DEVICE.serial) {
  await scanCode(payload);
  await fillFields({ Registration: 'KA01AB1234', Make: 'Tata', Model: 'Ace', Year: '2024' });
  await pressText('Next: documents');
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ phone, server } = await renderApp());
  server.records.set(CUSTOMER.id, CUSTOMER);
  await pressText('Add Vehicle', CUSTOMER.name);
});

test('going back to the scanner does not require another scan', async () => {
  await scanCode(DEVICE.serial);

  await pressText('Back', 'Keep it');

  expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
});

test('two overlapping file imports keep both documents', async () => {
  await openDocumentsStep();
  phone.importDurationMs = 2000;

  await pressLabel('Fitness: choose file');
  await pressLabel('Pollution: choose file');
  await advanceSeconds(3);

  expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(2);
});

describe('when the app is killed while Save waits for the server', () => {
  beforeEach(async () => {
    await openDocumentsStep();
    await pressLabel('Fitness: choose file');
    server.latencyMs = 60_000;
    await pressText('Save');
    server.latencyMs = 0;
    await restartApp(phone);
  });

  test('the vehicle and its document arrive', () => {
    expect(server.appliedWrites.map(({ path }) => path)).toEqual(['/vehicles', '/documents']);
  });

  test('no draft is left to save a second time', () => {
    expect(screen.queryByText('Finish adding a vehicle')).toBeNull();
  });
});

describe('when the server refuses the vehicle', () => {
  beforeEach(async () => {
    await openDocumentsStep();
    await pressLabel('Fitness: choose file');
    server.faults = [DUPLICATE_RESPONSE];
    await pressText('Save');
  });

  test('the draft is kept', async () => {
    await restartApp(phone);

    expect(screen.getByText('Finish adding a vehicle')).toBeOnTheScreen();
  });

  test('its document is not left in the queue', async () => {
    await restartApp(phone);

    expect(screen.getByText('0 to sync')).toBeOnTheScreen();
  });

  test('a second Save sends the correction', async () => {
    await pressText('Back');
    await fillFields({ Registration: 'KA01AB1235' });

    await pressText('Next: documents', 'Save');

    expect(server.appliedWrites[0].fields.registration).toBe('KA01AB1235');
  });
});

test('a vehicle that is refused after the user has left stays in Pending sync', async () => {
  await openDocumentsStep();
  server.faults = [DUPLICATE_RESPONSE, DUPLICATE_RESPONSE];
  server.latencyMs = 3000;
  await pressText('Save');

  await pressLabel('Go back');
  await advanceSeconds(7);
  await pressText('1 to sync');

  expect(screen.getByText('Use existing vehicle')).toBeOnTheScreen();
});

test('a label scanned offline resolves to the candidate that the dealer owns', async () => {
  server.reads['/devices/TW2400012345'] = { ...DEVICE, id: 'boxed', serial: 'TW2400012345' };
  await setOnline(phone, false);
  await openDocumentsStep('IMEI:860000000000009 SN:TW2400012345');
  await pressText('Save');

  await setOnline(phone, true);
  await pressText('Fit device');

  expect(await screen.findByText('TW2400012345')).toBeOnTheScreen();
});

test('correcting the registration keeps the serial that was scanned offline', async () => {
  await setOnline(phone, false);
  await openDocumentsStep();
  await pressText('Save');

  await pressLabel('Edit vehicle');
  await fillFields({ Registration: 'KA01AB1235' });
  await pressText('Save vehicle');

  expect(screen.getByText(DEVICE.serial)).toBeOnTheScreen();
});

test('a vehicle that was queued while the phone seems online takes no device until it syncs', async () => {
  await openDocumentsStep();
  server.faults = ['lostRequest'];

  await pressText('Save');

  expect(screen.getByText('Fit device once synced')).toBeOnTheScreen();
});

test('a vehicle whose sync was refused leads to Pending sync', async () => {
  await setOnline(phone, false);
  await openDocumentsStep();
  await pressText('Save');
  server.faults = [DUPLICATE_RESPONSE];
  await setOnline(phone, true);

  await pressText('Fix the failed sync');

  expect(screen.getByText('Use existing vehicle')).toBeOnTheScreen();
});
