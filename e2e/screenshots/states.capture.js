const { randomUUID } = require('node:crypto');

const {
  buildCustomer,
  buildDevice,
  buildVehicle,
  createDealer,
  generateSerial,
  turnKeyOnAndOff,
} = require('../support/backend');
const { createWorkingDealer, test } = require('./support');

const VEHICLE_TAPS = ['Accounts', 'Lakeside Logistics', 'KA05MN7781'];

test('a new dealer', async ({ app, captureStates }) => {
  await app.signIn((await createDealer()).admin);
  await captureStates('empty', [
    { name: 'home', taps: [], readyText: 'All clear' },
    { name: 'devices', taps: ['Devices'], readyText: 'No devices yet — scan one' },
    { name: 'accounts', taps: ['Accounts'], readyText: 'No customers yet' },
    { name: 'add-vehicle-1', taps: ['Add Vehicle'], readyText: 'No customers yet' },
    { name: 'activity', taps: ['User menu', 'Activity Log'], readyText: 'No activity yet' },
    { name: 'pending-sync', taps: ['0 to sync'], readyText: 'Everything is synced' },
  ]);
});

test('records without a history', async ({ app, captureStates }) => {
  const device = buildDevice();
  const deviceTaps = ['Devices', device.serial];
  await app.signIn((await createDealer({ devices: [device], customers: [buildCustomer()] })).admin);
  await captureStates('empty', [
    { name: 'devices-filter', taps: ['Devices', 'Installed 0'], readyText: /^No devices are/ },
    { name: 'customer', taps: ['Accounts', 'Lakeside Logistics'], readyText: 'No vehicles yet' },
    {
      name: 'device-history',
      taps: [...deviceTaps, 'More actions', 'History'],
      readyText: 'Never fitted',
    },
    {
      name: 'vehicle-picker',
      taps: [...deviceTaps, 'Fit to a vehicle', 'Pick a vehicle'],
      readyText: 'No vehicle to pick',
    },
  ]);
});

test('lists that the installer clears', async ({ app, capture }) => {
  const device = buildDevice();
  const vehicle = buildVehicle({
    deviceSerial: device.serial,
    documents: [{ kind: 'permit', expiresInDays: 3 }],
  });
  const customers = [buildCustomer({ vehicles: [vehicle] })];
  await app.signIn((await createDealer({ devices: [device], customers })).admin);
  await app.tapControls('1 renewal due', 'KA01AB1234', /Fitted since/);
  await capture('installation-empty', 'No check has been run');
  await app.tapControls('Go back', 'More actions', 'Transfer');
  await capture('transfer-vehicle-empty', 'No other customers');
  await app.tapControls('Go back', 'Permit', 'More actions', 'Delete document');
  await app.confirmDialog('Delete');
  await capture('vehicle-empty', 'No documents');
  await app.tapControls('Go back');
  await capture('renewals-empty', 'Nothing is due');
  await turnKeyOnAndOff(device.serial);
  await app.tapControls('Go back', '1 install not checked', device.serial, 'Install check');
  await app.getText('Install check passed').waitFor();
  await app.tapControls('Go back', 'Go back');
  await capture('unchecked-empty', 'All clear');
});

test('no match', async ({ app, captureStates }) => {
  const noMatch = { search: 'Seaside', readyText: 'No match for “Seaside”' };
  await app.signIn((await createWorkingDealer()).admin);
  await captureStates('no-match', [
    { ...noMatch, name: 'search', taps: ['Search'] },
    { ...noMatch, name: 'devices', taps: ['Devices'] },
    { ...noMatch, name: 'accounts', taps: ['Accounts'] },
    { ...noMatch, name: 'add-vehicle-1', taps: ['Add Vehicle'] },
    { ...noMatch, name: 'transfer-vehicle', taps: [...VEHICLE_TAPS, 'More actions', 'Transfer'] },
    {
      ...noMatch,
      name: 'vehicle-picker',
      taps: [...VEHICLE_TAPS, 'More actions', 'Move or remove', 'Pick a vehicle'],
    },
  ]);
});

test('invalid forms', async ({ app, captureStates }) => {
  await app.signIn((await createDealer({ canAddStock: true, customers: [buildCustomer()] })).admin);
  await captureStates('invalid', [
    { name: 'scan', taps: ['Scan a device', 'Find'], readyText: /^A serial has/ },
    { name: 'new-customer', taps: ['Accounts', 'New customer', 'Save'], readyText: /^Enter/ },
    { name: 'add-stock', taps: ['User menu', 'Add stock', 'Start'], readyText: /^Enter/ },
    {
      name: 'change-password',
      taps: ['User menu', 'Change password', 'Save'],
      readyText: /^Enter/,
    },
    {
      name: 'add-installer',
      taps: ['User menu', 'Team', 'Add installer', 'Add to team'],
      readyText: /^Enter/,
    },
  ]);
});

test('records that change on the server', async ({ app, capture }) => {
  const dealer = await createDealer({ customers: [buildCustomer()] });
  const [{ id }] = (await dealer.fetchRecord('/customers')).items;
  await app.signIn(dealer.admin);
  await app.tapControls('User menu', 'Activity Log', 'All installers');
  await capture('activity-filter', 'Field Installer');
  await app.tapControls('Field Installer');
  await capture('activity-no-match', 'No activity matches');
  await dealer.sendRequest('POST', `/customers/${id}/deactivate`);
  await app.tapControls('Go back', 'Accounts', 'Lakeside Logistics');
  await capture('customer-deactivated', 'Deactivated');
  await app.failRequests('/customers*');
  await app.tapControls('Go back');
  await capture('accounts-outdated', 'This list may be out of date');
  await dealer.sendRequest('DELETE', `/customers/${id}`);
  await app.tapControls('Lakeside Logistics');
  await capture('customer-deleted', 'No longer here');
});

test('a failed invitation and an ended session', async ({ app, capture }) => {
  await app.signIn((await createDealer({ customers: [buildCustomer()] })).admin);
  await app.interceptRequests('/customers/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), inviteState: 'failed' } });
  });
  await app.tapControls('Accounts', 'Lakeside Logistics');
  await capture('customer-invite-failed', 'Invite failed');
  await app.interceptRequests('/customers*', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthenticated' } }),
  );
  await app.tapControls('Go back');
  await capture('sign-in-expired', 'Your session has ended');
});

test('very long text', async ({ app, capture, captureStates }) => {
  const name =
    'Sri Venkateshwara Interstate Cold Chain Transport and Warehousing Co-operative Society Limited';
  const device = buildDevice({
    serial: `${generateSerial()}WWWWW`,
    model: 'FMC650 Professional Dual-SIM LTE Cat 1 with CAN adapter',
  });
  const spare = { ...device, serial: `${generateSerial()}WWWWW` };
  const vehicle = buildVehicle({
    registration: 'WWWW88888888',
    make: 'Daimler India BharatBenz',
    model: '5528TT 6x4 Refrigerated Tractor Trailer',
    chassisNo: 'MAT445056RZA12345'.repeat(2),
    deviceSerial: device.serial,
    isChecked: true,
    documents: [{ kind: 'other', expiresInDays: 18 }],
  });
  const email = 'accounts.payable.southern.region@srivenkateshwaracoldchain.example';
  const { admin, domain, sendRequest } = await createDealer({
    name,
    devices: [device, spare],
    customers: [buildCustomer({ name, company: name, email, vehicles: [vehicle] })],
  });
  await sendRequest('POST', '/installers', {
    id: randomUUID(),
    name,
    email: `senior.service.engineer.southern.region@${domain}`,
    role: 'installer',
  });
  const deviceTaps = ['Devices', device.serial];
  const vehicleTaps = ['Accounts', 'Sri', vehicle.registration];
  await app.signIn(admin);
  await captureStates('long', [
    { name: 'home', taps: [], readyText: '1 renewal due' },
    { name: 'user-menu', taps: ['User menu'], readyText: 'Sign out' },
    { name: 'search', taps: ['Search'], search: 'WWWW', readyText: 'Fitted' },
    { name: 'renewals', taps: ['1 renewal due'], readyText: vehicle.registration },
    { name: 'activity', taps: ['User menu', 'Activity Log'], readyText: 'Today' },
    { name: 'team', taps: ['User menu', 'Team'], readyText: name },
    { name: 'devices', taps: ['Devices'], readyText: vehicle.registration },
    { name: 'device-live', taps: deviceTaps, readyText: 'Ignition' },
    {
      name: 'device-history',
      taps: [...deviceTaps, 'More actions', 'History'],
      readyText: 'Vehicles',
    },
    {
      name: 'change-vehicle',
      taps: [...deviceTaps, 'More actions', 'Change Vehicle'],
      readyText: 'Send for service',
    },
    { name: 'accounts', taps: ['Accounts'], readyText: name },
    { name: 'customer', taps: ['Accounts', 'Sri'], readyText: vehicle.registration },
    { name: 'edit-customer', taps: ['Accounts', 'Sri', 'Edit'], readyText: 'Save customer' },
    {
      name: 'confirmation',
      taps: ['Accounts', 'Sri', 'More actions', 'Deactivate'],
      readyText: 'Cancel',
    },
    { name: 'vehicle', taps: vehicleTaps, readyText: 'Other document' },
    { name: 'edit-vehicle', taps: [...vehicleTaps, 'Edit'], readyText: 'Save vehicle' },
    { name: 'document', taps: [...vehicleTaps, 'Other document'], readyText: 'Change date' },
    { name: 'installation', taps: [...vehicleTaps, /Fitted since/], readyText: /^Passed/ },
    { name: 'check', taps: [...vehicleTaps, /Fitted since/, 'Passed'], readyText: 'Done' },
    {
      name: 'bench-test',
      taps: ['Devices', spare.serial, 'Bench test'],
      readyText: 'Bench test failed',
    },
    {
      name: 'vehicle-picker',
      taps: ['Devices', spare.serial, 'Fit to a vehicle', 'Pick a vehicle'],
      readyText: 'Fitted',
    },
    {
      name: 'move',
      taps: ['Devices', spare.serial, 'Fit to a vehicle', 'Pick a vehicle', vehicle.registration],
      readyText: 'Confirm fitting',
    },
  ]);

  await app.tapControls(...vehicleTaps, 'More actions', 'Replace device');
  await app.scanCode(spare.serial);
  await capture('replace-device-long', 'Goes for service');
  await app.page.reload();
  await app.tapControls('Add Vehicle', 'Sri');
  await app.scanCode(spare.serial);
  await capture('add-vehicle-3-long', 'Connected');
  await app.page.reload();
  await app.tapControls('Accounts');
  await app.setOffline(true);
  await app.createCustomer({ name });
  await app.tapControls('Go back', 'Go back', '1 to sync');
  await capture('pending-sync-long', 'Waiting');
});

test('problems on the phone', async ({ app, capture, page }) => {
  await page.addInitScript(() => localStorage.setItem('preview.reminderPermission', 'denied'));
  await app.signIn((await createWorkingDealer()).admin);
  await app.tapControls('5 renewals due');
  await capture('renewals-reminders-off', 'Reminders are off');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.startsWith('readCache')),
  );
  await page.evaluate(() => {
    const cacheKey = Object.keys(localStorage).find((key) => key.startsWith('readCache'));
    localStorage.setItem(cacheKey.replace('readCache', 'pendingActions'), 'not JSON');
  });
  // The expected crash report would fail the test.
  await page.addInitScript(() => Object.assign(window, { reportError() {} }));
  await page.reload();
  await capture('crash', 'Something went wrong');
});
