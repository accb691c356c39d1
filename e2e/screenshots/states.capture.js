const {
  buildCustomer,
  buildDevice,
  buildVehicle,
  createDealer,
  generateSerial,
} = require('../support/backend');
const { PDF_FILE } = require('../support/test');
const { createWorkingDealer, test } = require('./support');

const LISTS = [
  { name: 'devices', taps: ['Devices'] },
  { name: 'accounts', taps: ['Accounts'] },
  { name: 'activity', taps: ['User menu', 'Activity Log'] },
  { name: 'team', taps: ['User menu', 'Team'] },
];

async function captureLists({ app, capture }, state, readyText) {
  for (const { name, taps } of LISTS) {
    await app.tapControls(...taps);
    await capture(`${name}-${state}`, readyText);
    await app.tapControls('Go back');
  }
}

test('loading', async ({ app, capture }) => {
  await app.interceptRequests('/{devices,customers,activity,installers,summary}*', () => {});
  await app.openApp();
  await app.submitCredentials((await createDealer()).admin);
  await capture('home-loading');
  await captureLists({ app, capture }, 'loading');
});

test('error', async ({ app, capture }) => {
  await app.interceptRequests('/{devices,customers,activity,installers,summary}*', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable' } }),
  );
  await app.openApp();
  await app.submitCredentials((await createDealer()).admin);
  await capture('home-error', "Couldn't load this");
  await captureLists({ app, capture }, 'error', "Couldn't load this");
});

test('offline with nothing saved', async ({ app, capture }) => {
  await app.signIn((await createDealer()).admin);
  await app.setOffline(true);
  await captureLists({ app, capture }, 'offline', 'Not saved on this phone');
});

test('empty and no match', async ({ app, capture }) => {
  await app.signIn((await createDealer()).admin);
  await capture('home-all-clear', 'All clear');
  await app.tapControls('Devices');
  await capture('devices-empty', 'No devices yet — scan one');
  await app.tapControls('Go back', 'Accounts');
  await capture('accounts-empty', 'No customers yet');
  await app.typeSearch('Seaside');
  await capture('accounts-no-match', 'No match for “Seaside”');
  await app.tapControls('Go back', 'User menu', 'Activity Log');
  await capture('activity-empty', 'No activity yet');
  await app.tapControls('Go back', '0 to sync');
  await capture('pending-sync-empty', 'Everything is synced');
});

test('offline work', async ({ app, capture }) => {
  await app.signIn((await createWorkingDealer()).admin);
  await app.setOffline(true);
  await app.tapControls('Add Vehicle', 'New customer');
  await app.fillCustomer();
  await app.tapControls('Save customer');
  await app.scanCode(generateSerial());
  await app.fillVehicle();
  await app.tapControls('Next: documents');
  await app.chooseFile('Registration: choose file', PDF_FILE);
  await app.getText('Set expiry date').waitFor();
  await app.tapControls('Save');
  await capture('vehicle-offline', 'Scanned, but not fitted yet');
  await app.tapControls('Go back');
  await capture('home-offline', '3 to sync');
  await app.tapControls('3 to sync');
  await capture('pending-sync', "Sends when you're back online");
  await app.setOffline(false);
  await capture('pending-sync-failed', 'Use existing customer');
  await app.tapControls('Go back', 'Add Vehicle', 'Metro Cabs');
  await app.page.reload();
  await capture('home-draft', 'Finish adding a vehicle');
  await app.tapControls('Add Vehicle');
  await capture('add-vehicle-resume', 'Continue');
});

test('very long text', async ({ app, capture }) => {
  const name =
    'Sri Venkateshwara Interstate Cold Chain Transport and Warehousing Co-operative Society Limited';
  const device = buildDevice({
    serial: `${generateSerial()}WWWWW`,
    model: 'FMC650 Professional Dual-SIM LTE Cat 1 with CAN adapter',
  });
  const vehicle = buildVehicle({
    registration: 'WWWW88888888',
    make: 'Daimler India BharatBenz',
    model: '5528TT 6x4 Refrigerated Tractor Trailer',
    deviceSerial: device.serial,
  });
  const email = 'accounts.payable.southern.region@srivenkateshwaracoldchain.example';
  const { admin } = await createDealer({
    name,
    devices: [device],
    customers: [buildCustomer({ name, company: name, email, vehicles: [vehicle] })],
  });
  await app.signIn(admin);
  await capture('home-long', '1 install not checked');
  await app.tapControls('Devices');
  await capture('devices-long', vehicle.registration);
  await app.tapControls('Go back', 'Accounts');
  await capture('accounts-long', name);
  await app.tapControls('Sri');
  await capture('customer-long', vehicle.registration);
  await app.tapControls(vehicle.registration);
  await capture('vehicle-long', 'No documents');
  await app.tapControls(`${device.serial} Connected`);
  await capture('device-live-long', 'Ignition');
  await app.tapControls('More actions', 'Change Vehicle');
  await capture('change-vehicle-long', 'Send for service');
});
