const {
  buildCustomer,
  buildDevice,
  buildVehicle,
  createDealer,
  generateSerial,
} = require('./support/backend');
const { expect, test } = require('./support/test');

test('a new dealer has no devices and no customers', async ({ app }) => {
  await app.signIn((await createDealer()).admin);

  await app.tapControls('Devices');
  await expect(app.getText('No devices yet — scan one')).toBeVisible();
  await app.tapControls('Go back', 'Accounts');
  await expect(app.getText('No customers yet')).toBeVisible();
});

test("another dealer's serial is not registered", async ({ app }) => {
  const device = buildDevice();
  await createDealer({ devices: [device] });
  await app.signIn((await createDealer()).installer);
  await app.tapControls('Scan a device');

  await app.scanCode(device.serial);

  await expect(app.getText('Device not registered to your dealer')).toBeVisible();
});

test("a scan takes the first of a label's numbers that the dealer owns", async ({ app }) => {
  const device = buildDevice({ serial: `TW${generateSerial()}` });
  await app.signIn((await createDealer({ devices: [device] })).installer);
  await app.tapControls('Scan a device');

  await app.scanCode(`SN:${device.serial};IMEI:${generateSerial()}`);

  await expect(app.getText(device.serial)).toBeVisible();
});

test('without camera permission, a serial can be typed', async ({ app, page }) => {
  const device = buildDevice();
  await app.signIn((await createDealer({ devices: [device] })).installer);
  await page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'denied'));
  await app.tapControls('Scan a device');
  await expect(app.getControl('Open settings')).toBeVisible();

  await app.fillFields({ 'Type serial': device.serial });
  await app.tapControls('Find');

  await expect(app.getText('Device Live')).toBeVisible();
});

test('the list pages as it scrolls', async ({ app, page }) => {
  const devices = Array.from({ length: 45 }, () => buildDevice({ isPaused: true }));
  const lastSerial = devices
    .map(({ serial }) => serial)
    .sort()
    .at(-1);
  await app.signIn((await createDealer({ devices })).installer);
  await app.tapControls('Devices');
  await page.mouse.move(200, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getControl(lastSerial)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a status chip filters the list', async ({ app }) => {
  const [spare, retired] = [buildDevice(), buildDevice({ isRetired: true })];
  await app.signIn((await createDealer({ devices: [spare, retired] })).installer);

  await app.tapControls('Devices', 'Retired 1');

  await expect(app.getControl(retired.serial)).toBeVisible();
  await expect(app.getControl(spare.serial)).toBeHidden();
});

test('a search that a status chip has narrowed says so', async ({ app }) => {
  const device = buildDevice();
  await app.signIn((await createDealer({ devices: [device] })).installer);
  await app.tapControls('Devices', 'Installed 0');

  await app.typeSearch(device.serial);

  await expect(app.getText('Only devices that are installed were searched.')).toBeVisible();
});

test("Home's search finds a device by its last digits", async ({ app }) => {
  const device = buildDevice();
  await app.signIn((await createDealer({ devices: [device] })).installer);

  await app.tapControls('Search');
  await app.typeSearch(device.serial.slice(-5));

  await expect(app.getControl(device.serial)).toBeVisible();
});

test("Home's search says when it leaves matches out", async ({ app }) => {
  const devices = Array.from({ length: 11 }, () => buildDevice());
  await app.signIn((await createDealer({ devices })).installer);

  await app.tapControls('Search');
  await app.typeSearch(devices[0].serial.slice(0, 3));

  await expect(app.getText(/Only the first 10 of each kind/)).toBeVisible();
});

test('"Needs attention" opens the silent devices', async ({ app }) => {
  const device = buildDevice({ isPaused: true, silentSeconds: 2 * 86_400 });
  const customers = [buildCustomer({ vehicles: [buildVehicle({ deviceSerial: device.serial })] })];
  await app.signIn((await createDealer({ devices: [device], customers })).installer);

  await app.tapControls('1 device not reporting');

  await expect(app.getControl(device.serial)).toBeVisible();
});

test.describe('Device Live for a device in service', () => {
  let dealer;
  let device;

  test.beforeEach(async ({ app }) => {
    device = buildDevice();
    const vehicles = [buildVehicle({ deviceSerial: device.serial, serviceReason: 'No GPS fix' })];
    dealer = await createDealer({
      devices: [device],
      customers: [buildCustomer({ vehicles })],
    });
    await app.signIn(dealer.installer);
    await app.tapControls('1 device in service', device.serial);
  });

  test('shows its ticket without scrolling', async ({ app }) => {
    await expect(app.getControl('Ignition')).toBeVisible();

    await expect(app.getText('No GPS fix')).toBeInViewport({ ratio: 1 });
  });

  test('returns it to stock', async ({ app }) => {
    await app.tapControls('Return to stock', 'Confirm return');

    await expect
      .poll(() => dealer.fetchRecord(`/devices/${device.serial}`))
      .toMatchObject({ status: 'unassigned' });
  });
});

test('an empty vehicle picker leads to Add Vehicle', async ({ app }) => {
  const device = buildDevice();
  await app.signIn((await createDealer({ devices: [device] })).installer);
  await app.tapControls('Devices', device.serial, 'Fit to a vehicle', 'Pick a vehicle');
  await expect(app.getText('No vehicle to pick')).toBeVisible();

  await app.tapControls('Add a vehicle');

  await expect(app.getText('Step 1 of 4')).toBeVisible();
});

test('an admin adds stock one box after another', async ({ app }) => {
  const dealer = await createDealer({ canAddStock: true });
  const serials = [generateSerial(), generateSerial()].sort();
  await app.signIn(dealer.admin);
  await app.tapControls('User menu', 'Add stock');
  await app.fillFields({ 'Device model': 'FMC130' });
  await app.tapControls('Start scanning');

  for (const serial of serials) {
    await app.scanCode(serial);
    await expect(app.getText(`Added ${serial}`)).toBeVisible();
  }

  expect((await dealer.fetchRecord('/devices')).items).toMatchObject(
    serials.map((serial) => ({ serial, model: 'FMC130' })),
  );
});
