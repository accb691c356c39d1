const { generateSerial } = require('../support/backend');
const { PDF_FILE } = require('../support/test');
const { createWorkingDealer, test } = require('./support');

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

test('a server that keeps failing', async ({ app, capture, page }) => {
  await page.clock.install();
  await app.signIn((await createWorkingDealer()).admin);
  await app.failRequests('/customers');
  await app.tapControls('Accounts');
  await app.createCustomer();
  await app.tapControls('Go back', 'Go back', '1 to sync');
  await app.exhaustSyncAttempts();
  await capture('pending-sync-exhausted', 'Sync failed');
});

test('a serial that was scanned offline', async ({ app, capture }) => {
  await app.signIn((await createWorkingDealer()).admin);
  await app.setOffline(true);
  await app.tapControls('Scan a device');
  await app.scanCode(generateSerial());
  await capture('scan-offline', 'Needs connection');
  await app.tapControls('Go back', 'Add Vehicle', 'Metro Cabs');
  await app.scanCode(generateSerial());
  await capture('add-vehicle-3-offline', 'Checked when you are back online');
  await app.fillVehicle();
  await app.tapControls('Next: documents', 'Save');
  await app.getControl('Needs connection').waitFor();
  await app.setOffline(false);
  await app.tapControls(/^Fit device$/);
  await capture('fit-device-unknown', 'Device not registered to your dealer');
});

test('offline with saved data', async ({ app, captureStates }) => {
  const customerTaps = ['Accounts', 'Lakeside Logistics'];
  const vehicleTaps = [...customerTaps, 'KA05MN7781'];
  await app.signIn((await createWorkingDealer()).admin);
  await captureStates(
    'offline',
    [
      { name: 'devices', taps: ['Devices'], readyText: 'Installed' },
      { name: 'accounts', taps: ['Accounts'], readyText: 'Metro Cabs' },
      { name: 'customer', taps: customerTaps, readyText: 'KA05MN7781' },
      { name: 'vehicle-menu', taps: [...vehicleTaps, 'More actions'], readyText: 'Replace device' },
      {
        name: 'change-vehicle',
        taps: [...vehicleTaps, 'More actions', 'Move or remove'],
        readyText: 'Send for service',
      },
      {
        name: 'check',
        taps: [...vehicleTaps, /Fitted since/, 'Passed'],
        readyText: 'Install check passed',
      },
      { name: 'document', taps: [...vehicleTaps, 'Insurance'], readyText: 'Change date' },
      { name: 'installation', taps: [...vehicleTaps, /Fitted since/], readyText: /^Passed/ },
      { name: 'search', taps: ['Search'], search: 'KA4', readyText: 'KA41B6630' },
      { name: 'renewals', taps: ['5 renewals due'], readyText: 'Expired' },
      { name: 'activity', taps: ['User menu', 'Activity Log'], readyText: 'Today' },
      { name: 'team', taps: ['User menu', 'Team'], readyText: 'Field Installer' },
      { name: 'add-stock', taps: ['User menu', 'Add stock'], readyText: 'Scan the IMEI code' },
      { name: 'add-installer', taps: ['User menu', 'Team', 'Add installer'], readyText: 'Role' },
      {
        name: 'change-password',
        taps: ['User menu', 'Change password'],
        readyText: /other phones/,
      },
    ],
    { isOffline: true },
  );
});
