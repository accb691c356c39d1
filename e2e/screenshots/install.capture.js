const { buildDevice, createDealer, setTracker, turnKeyOnAndOff } = require('../support/backend');
const { expect, PDF_FILE } = require('../support/test');
const { createWorkingDealer, test } = require('./support');

test('sign-in', async ({ app, capture }) => {
  const { admin } = await createWorkingDealer();
  await app.openApp();
  await capture('sign-in', 'Sign in');
  await app.tapControls('Sign in');
  await capture('sign-in-invalid', 'Enter your password');
  await app.submitCredentials({ ...admin, password: 'wrong-password' });
  await capture('sign-in-failed', 'Sign-in failed');
  await app.tapControls('E-mail me a code');
  await capture('sign-in-code', 'Check your e-mail');
  await app.fillFields({ '6-digit code': '000000' });
  await capture('sign-in-code-failed', 'The code is wrong or has expired.');
  await app.setOffline(true);
  await app.tapControls('Use password', 'Sign in');
  await capture('sign-in-offline', "You're offline");
});

test('a whole install', async ({ app, capture }) => {
  const { admin, devices, findSerial } = await createWorkingDealer();
  const { serial } = devices[0];
  await app.signIn(admin);
  await capture('home', '5 renewals due');
  await app.tapControls('Add Vehicle');
  await capture('add-vehicle-1', 'Metro Cabs');
  await app.tapControls('Lakeside Logistics');
  await capture('add-vehicle-2', 'Label hard to reach?');
  await app.scanCode(findSerial('KA05MN7781'));
  await capture('add-vehicle-2-refused', 'This device is fitted to KA05MN7781');
  await app.scanCode(serial);
  await app.tapControls('Next: documents');
  await capture('add-vehicle-3-invalid', 'Enter the make');
  await app.fillVehicle();
  await app.tapControls('Truck');
  await capture('add-vehicle-3', 'Connected');
  await app.tapControls('Next: documents', 'Registration: use camera');
  await capture('photo-capture', 'Registration');
  await app.tapControls('Take photo');
  await app.chooseFile('Insurance: choose file', PDF_FILE);
  await capture('add-vehicle-4', 'Required');
  await app.pickDate('Set expiry date', '2031-03-31');
  await app.tapControls('Save');
  await capture('device-live', 'Turn the ignition on, then off');
  await turnKeyOnAndOff(serial);
  await capture('device-live-ready', 'Every signal is good');
  await app.tapControls('Install check');
  await capture('check-passed', 'Install check passed');
  await app.tapControls('Add wiring photo', 'Take photo', 'Wiring photo');
  await capture('install-photo', 'Retake');
});

test('a faulty install', async ({ app, capture }) => {
  const { admin, fetchRecord, findSerial } = await createWorkingDealer();
  const serial = findSerial('TN09BX4478');
  const countReports = async () =>
    (await fetchRecord(`/devices/${serial}/signal-history`)).series[0].points.length;
  // The chart needs a stretch of reports in each ignition state.
  const waitForMoreReports = async (count) =>
    expect.poll(countReports, { timeout: 60_000 }).toBeGreaterThan((await countReports()) + count);
  await setTracker(serial, { fault: 'switched_supply' });
  await app.signIn(admin);
  await setTracker(serial, { fault: 'switched_supply', isKeyOn: true });
  await app.tapControls('2 installs not checked');
  await capture('unchecked', 'TN09BX4478');
  await app.tapControls(findSerial('TN09BW2093'));
  await capture('device-live-silent', 'Stopped after losing power');
  await app.tapControls('More actions');
  await capture('device-menu', 'Restart check');
  await app.tapControls('Close', 'Go back', serial);
  await waitForMoreReports(6);
  await setTracker(serial, { fault: 'switched_supply' });
  await capture('device-live-fault', 'Likely wired to a switched supply');
  await app.tapControls('Install check');
  await capture('check-failed', 'Install check failed');
  await waitForMoreReports(7);
  await app.tapControls('Back to live signals', 'Main power');
  await capture('diagnosis', 'Now');
  await app.tapControls('Close');
  await app.setOffline(true);
  await capture('device-live-offline', 'Needs connection');
});

test('devices on the bench', async ({ app, capture }) => {
  const [healthy, stale] = [buildDevice(), buildDevice({ isPaused: true, silentSeconds: 180 })];
  await app.signIn((await createDealer({ devices: [healthy, stale] })).installer);
  await app.tapControls('Devices', stale.serial);
  await capture('device-live-stale', 'Stale');
  await turnKeyOnAndOff(healthy.serial);
  await app.tapControls('Go back', healthy.serial, 'Bench test');
  await capture('bench-test-passed', 'Bench test passed');
});

test('scanning', async ({ app, capture }) => {
  const { admin, devices } = await createWorkingDealer();
  await app.signIn(admin);
  await app.tapControls('Scan a device');
  await capture('scan', 'Label hard to reach?');
  await app.scanCode('999999999999999');
  await capture('scan-unknown', 'Device not registered to your dealer');
  await app.scanCode(devices.find((device) => device.fault === 'never_reported').serial);
  await capture('device-live-never-reported', 'The tracker has never reported');
  await app.tapControls('Bench test');
  await capture('bench-test', 'Bench test failed');
  await app.tapControls('Back to live signals', 'Go back', 'User menu', 'Add stock');
  await capture('add-stock', 'Start scanning');
  await app.fillFields({ 'Device model': 'FMB920' });
  await app.tapControls('Start scanning');
  await app.scanCode(`${devices[0].serial}1`);
  await capture('add-stock-scanning', '1 added');
  await app.page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'denied'));
  await app.tapControls('Go back', 'Go back', 'Scan a device');
  await capture('scan-denied', 'Camera access is off');
});
