const { PDF_FILE } = require('../support/test');
const { createWorkingDealer, test } = require('./support');

test('customers and vehicles', async ({ app, capture }) => {
  await app.signIn((await createWorkingDealer()).admin);
  await app.tapControls('Accounts');
  await capture('accounts', 'Metro Cabs');
  await app.tapControls('New customer');
  await capture('new-customer', 'Save customer');
  await app.fillCustomer({ email: 'fleet@lakeside.example' });
  await app.tapControls('Save customer');
  await capture('new-customer-duplicate', 'Customer already exists');
  await app.tapControls('Open');
  await capture('customer', 'KA05MN7781');
  await app.tapControls('Edit customer');
  await capture('edit-customer', 'Save customer');
  await app.tapControls('Go back', 'More actions');
  await capture('customer-menu', 'Delete customer');
  await app.tapControls('Deactivate');
  await capture('confirmation', 'Deactivate Lakeside Logistics?');
  await app.tapControls('Cancel', 'KA05MN7781');
  await capture('vehicle', 'Expired');
  await app.tapControls('Insurance');
  await capture('document', 'Change date');
  await app.tapControls('Replace');
  await capture('document-form', 'Save document');
  await app.chooseFile('Choose file', { ...PDF_FILE, buffer: Buffer.from('plain text') });
  await capture('document-form-refused', 'This file is not a JPEG, PNG or PDF.');
  await app.tapControls('Use camera', 'Take photo', 'Save document');
  await capture('document-form-invalid', 'Set the expiry date to save this document');
  await app.tapControls('Remove Insurance');
  await app.chooseFile('Choose file', PDF_FILE);
  await app.pickDate('Set expiry date', '2031-03-31');
  await app.tapControls('Save document', 'Insurance 31 Mar 2031');
  await capture('document-pdf', 'Open PDF');
  await app.tapControls('Go back', 'Edit vehicle');
  await capture('edit-vehicle', 'Save vehicle');
  await app.tapControls('Scan the VIN');
  await capture('scan-vin', 'Scan VIN');
  await app.tapControls('Go back');
  await app.fillFields({ Registration: 'KA03HT9052' });
  await app.tapControls('Save vehicle');
  await capture('edit-vehicle-duplicate', 'A vehicle with this registration already exists');
  await app.tapControls('Go back', 'Discard', 'More actions');
  await capture('vehicle-menu', 'Replace device');
  await app.tapControls('Transfer to another customer');
  await capture('transfer-vehicle', 'Metro Cabs');
});

test('devices and mappings', async ({ app, capture }) => {
  const { admin, devices, findSerial } = await createWorkingDealer();
  await app.signIn(admin);
  await app.tapControls('Devices');
  await capture('devices', 'All 17');
  await app.typeSearch('KA05MN7781');
  await app.tapControls(
    findSerial('KA05MN7781'),
    'More actions',
    'Change Vehicle',
    'Pick a vehicle',
  );
  await capture('vehicle-picker', 'KA03HT9052');
  await app.tapControls('KA03HT9052');
  await capture('change-vehicle', 'Confirm move');
  await app.tapControls('Send for service');
  await capture('change-vehicle-service', 'Confirm service');
  await app.tapControls('Confirm service');
  await capture('change-vehicle-invalid', 'Say what is wrong with the device');
  await app.tapControls('Go back', 'More actions', 'History', 'KA05MN7781');
  await capture('installation', 'Passed, with certificate');
  await app.tapControls(
    'Go back',
    'Go back',
    'More actions',
    'Open vehicle',
    'More actions',
    'Replace device',
  );
  await app.scanCode(devices[0].serial);
  await capture('replace-device', 'Goes for service');

  await app.page.reload();
  await app.tapControls('Accounts', 'Lakeside Logistics', 'KA03HT9052', 'Fit device');
  await capture('fit-device-scan', 'Scan the new device');
  await app.scanCode(devices[0].serial);
  await capture('fit-device', 'Confirm fitting');
  await app.failRequests('/mappings{,/*}');
  await app.tapControls('Confirm fitting');
  await capture('fit-device-unconfirmed', 'Check what happened');

  await app.page.reload();
  await app.tapControls('Change Vehicle');
  await app.scanCode(devices.find((device) => device.isRetired).serial);
  await capture('change-vehicle-retired', 'This device is retired');
  await app.tapControls('Scan another device');
  await app.scanCode(findSerial('KA02JK1187'));
  await capture('change-vehicle-in-service', 'Return from service');
  await app.tapControls('Go back', '1 device in service', findSerial('KA02JK1187'));
  await capture('device-live-in-service', 'Ignition');
  await app.tapControls('More actions', 'History');
  await capture('device-history', 'Service tickets');
});

test('the rest of Home', async ({ app, capture }) => {
  await app.signIn((await createWorkingDealer()).admin);
  await app.tapControls('Search');
  await capture('search', 'Any part of a registration');
  await app.typeSearch('KA4');
  await capture('search-results', 'KA41B6630');
  await app.tapControls('Go back', '5 renewals due');
  await capture('renewals', 'Expired');
  await app.tapControls('Go back', '1 device not reporting');
  await capture('silent', 'TN09BW2093');
  await app.tapControls('Go back', '1 device in service');
  await capture('in-service', 'In service');
  await app.tapControls('Go back', 'User menu');
  await capture('user-menu', 'Sign out');
  await app.tapControls('Activity Log');
  await capture('activity', 'Today');
  await app.tapControls('Go back', 'User menu', 'Team');
  await capture('team', 'Field Installer');
  await app.tapControls('Field Installer');
  await capture('team-member', 'Make admin');
  await app.tapControls('Close', 'Add installer');
  await capture('add-installer', 'Add to team');
  await app.tapControls('Go back', 'Go back', 'User menu', 'Change password');
  await capture('change-password', 'Save password');
});
