// The fixture is what release 1.0.0 leaves on a phone. Add one for a new format, and never edit it.
import { screen } from '@testing-library/react-native';

import storageV1 from '../testdata/phoneStorageV1.json';
import {
  CUSTOMER,
  pressLabel,
  pressText,
  renderApp,
  restartApp,
  setOnline,
  VEHICLE,
} from './support/renderApp';

let phone;
let server;

function serializeItems(valuesByKey) {
  return new Map(Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]));
}

describe('on storage of format version 1', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    ({ phone, server } = await renderApp());
    server.records.set(CUSTOMER.id, CUSTOMER).set(VEHICLE.id, VEHICLE);
    await setOnline(phone, false);
    phone.secureItems = serializeItems(storageV1.secureStorage);
    phone.storedItems = serializeItems(storageV1.storage);
    phone.storedFiles = new Set(storageV1.files);
    await restartApp(phone);
  });

  test('the installer is signed in', async () => {
    await pressLabel('User menu');

    expect(screen.getByText(/ravi@dealer.example/)).toBeOnTheScreen();
  });

  test('requests carry the stored token', async () => {
    await setOnline(phone, true);

    expect(server.appliedWrites[0].token).toBe('stored-token');
  });

  test('each type of pending action is sent', async () => {
    await setOnline(phone, true);

    const fieldsByPath = Object.fromEntries(
      server.appliedWrites.map(({ path, fields }) => [path, fields]),
    );
    expect(fieldsByPath).toMatchObject({
      '/customers': { id: 'dairy', name: 'Hilltop Dairy', email: 'fleet@hilltop.example' },
      '/customers/dairy': { company: 'Hilltop Foods' },
      '/vehicles': { id: 'tanker', customerId: 'dairy', registration: 'KA01AB1234' },
      '/vehicles/tanker': { year: 2023 },
      '/documents': {
        id: 'permit',
        replacesDocumentId: 'old-permit',
        file: 'dealer.first.permit.pdf',
      },
      '/documents/permit': { expiresOn: '2028-04-30' },
      '/documents/fitness': {},
      '/mappings/mapping/photos': { id: 'wiring-photo', file: 'dealer.first.wiring.jpg' },
      '/photos/device-photo': {},
    });
  });

  test('a refused action still offers its resolution', async () => {
    await pressText('10 to sync');

    expect(screen.getByText('Use existing customer')).toBeOnTheScreen();
  });

  test('the draft is saved with its details and its document', async () => {
    await pressText('Finish adding a vehicle', 'Save');
    await setOnline(phone, true);

    expect([server.records.get('bus'), server.records.get('insurance')]).toEqual([
      {
        id: 'bus',
        customerId: CUSTOMER.id,
        registration: 'KA05MN7788',
        type: 'bus',
        make: 'Eicher',
        model: 'Skyline',
        year: 2022,
        engineNo: 'E494',
        chassisNo: null,
      },
      {
        id: 'insurance',
        vehicleId: 'bus',
        kind: 'insurance',
        expiresOn: '2028-01-31',
        file: 'dealer.first.insurance.jpg',
      },
    ]);
  });

  test('a vehicle shows the serial that was scanned for it', async () => {
    await setOnline(phone, true);

    await pressText('Accounts', CUSTOMER.name, VEHICLE.registration);

    expect(screen.getByText('356307042417529')).toBeOnTheScreen();
  });
});
