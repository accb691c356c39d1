const {
  buildCustomer,
  buildDevice,
  buildVehicle,
  createDealer,
  generateSerial,
  listMail,
  setTracker,
  turnKeyOnAndOff,
} = require('./support/backend');
const { expect, PDF_FILE, test } = require('./support/test');

async function openFittedDevice(app, { deviceFields, email } = {}) {
  const device = buildDevice(deviceFields);
  const vehicles = [buildVehicle({ deviceSerial: device.serial })];
  const dealer = await createDealer({
    devices: [device],
    customers: [buildCustomer({ ...(email && { email }), vehicles })],
  });
  await app.signIn(dealer.installer);
  await app.tapControls('Devices', device.serial);
  return device.serial;
}

async function passCheck(app, options) {
  await turnKeyOnAndOff(await openFittedDevice(app, options));
  await app.tapControls('Install check');
  await expect(app.getText('Install check passed')).toBeVisible();
}

test('a whole install runs from sign-in to a passed check', async ({ app }) => {
  const serial = generateSerial();
  const dealer = await createDealer({ devices: [buildDevice({ serial })] });
  await app.signIn(dealer.installer);

  await app.tapControls('Add Vehicle', 'New customer');
  await app.fillCustomer();
  await app.tapControls('Save customer');
  await app.scanCode(`P/N:S2-10ABC;SN:MP0622A1C4F7;IMEI:${serial}`);
  await app.fillVehicle();
  await app.tapControls('Truck', 'Next: documents');
  await app.chooseFile('Insurance: choose file', PDF_FILE);
  await app.pickDate('Set expiry date', '2031-03-31');
  await app.tapControls('Save');
  await expect(app.getText('Turn the ignition on, then off')).toBeVisible();
  await turnKeyOnAndOff(serial);
  await app.tapControls('Install check');

  await expect(app.getText('Install check passed')).toBeVisible();
  await app.tapControls('Done', 'Devices');
  await expect(app.getControl(serial)).toContainText('Installed');
  const { mapping } = await dealer.fetchRecord(`/devices/${serial}`);
  expect(await dealer.fetchRecord(`/vehicles/${mapping.vehicleId}`)).toMatchObject({
    customerName: 'Hilltop Dairy',
    type: 'truck',
    documents: [{ kind: 'insurance', expiresOn: '2031-03-31' }],
    mappings: [{ installCheckPassed: true }],
  });
});

test('an install for an existing customer takes 6 taps', async ({ app }) => {
  const device = buildDevice();
  await app.signIn(
    (await createDealer({ devices: [device], customers: [buildCustomer()] })).installer,
  );

  await app.tapControls('Add Vehicle', 'Lakeside Logistics');
  await app.scanCode(device.serial);
  await app.fillVehicle();
  await turnKeyOnAndOff(device.serial);
  await app.tapControls('Truck', 'Next: documents', 'Save', 'Install check');

  await expect(app.getText('Install check passed')).toBeVisible();
  expect(app.tapCount).toBe(6);
});

test('Device Live stops asking for the check once it has passed', async ({ app }) => {
  await passCheck(app);

  await app.tapControls('Go back');

  await expect(app.getText('This install has passed its check.')).toBeVisible();
});

test('the badge goes Stale when the tracker stops reporting', async ({ app }) => {
  await openFittedDevice(app, { deviceFields: { isPaused: true, silentSeconds: 180 } });

  await expect(app.getText('Stale')).toBeVisible();
});

test('a tile follows the tracker', async ({ app }) => {
  const serial = await openFittedDevice(app);
  await expect(app.getControl('Ignition Off')).toBeVisible();

  await setTracker(serial, { isKeyOn: true });

  await expect(app.getControl('Ignition On')).toBeVisible();
});

test.describe('a tracker on a switched supply', () => {
  let serial;

  test.beforeEach(async ({ app }) => {
    serial = await openFittedDevice(app, { deviceFields: { fault: 'switched_supply' } });
    await turnKeyOnAndOff(serial, 'switched_supply');
    await app.tapControls('Install check');
  });

  test('fails its check, with the cause', async ({ app }) => {
    await expect(app.getText('Install check failed')).toBeVisible();
    await expect(app.getText('Likely wired to a switched supply')).toBeVisible();
  });

  test('passes once it is rewired', async ({ app }) => {
    await app.tapControls('Back to live signals');

    await turnKeyOnAndOff(serial);
    await app.tapControls('Install check');

    await expect(app.getText('Install check passed')).toBeVisible();
  });
});

test('offline, the Connected badge is as grey as the signals', async ({ app }) => {
  const getColor = (text) => app.getText(text).evaluate((element) => element.style.color);
  await openFittedDevice(app);
  await expect(app.getText('Pass')).toBeVisible();

  await app.setOffline(true);

  await expect(app.getText(/^Offline — values as of \d\d:\d\d$/)).toBeVisible();
  await expect(app.getText('Connected')).toHaveCSS('color', await getColor('Pass'));
});

test('a passed check shares its certificate as a PDF', async ({ app, page }) => {
  await passCheck(app);

  const download = page.waitForEvent('download');
  await app.tapControls('Share certificate');
  const chunks = await (await (await download).createReadStream()).toArray();
  expect(Buffer.concat(chunks).subarray(0, 5).toString()).toBe('%PDF-');
});

test('Device Live shows that the install has passed', async ({ app }) => {
  await passCheck(app);

  await app.tapControls('Go back');

  await expect(app.getControl('Installed')).toContainText('Check passed');
});

test('the certificate can be e-mailed later, from the history', async ({ app }) => {
  const email = `${generateSerial()}@lakeside.example`;
  await passCheck(app, { email });

  await app.tapControls(
    'Go back',
    'More actions',
    'History',
    'KA01AB1234',
    'Passed',
    'E-mail the certificate',
  );

  await expect
    .poll(async () => (await listMail(email)).at(-1))
    .toMatchObject({
      subject: 'Installation certificate for KA01AB1234',
      attachment: expect.any(String),
    });
});

test('offline, e-mailing the certificate says "Needs connection"', async ({ app }) => {
  await passCheck(app);

  await app.setOffline(true);

  await expect(app.getControl('E-mail the certificate Needs connection')).toBeDisabled();
});

test('sharing warns while a photo is still uploading', async ({ app }) => {
  await passCheck(app);
  await app.interceptRequests('/mappings/*/photos', () => {});

  await app.tapControls('Add wiring photo', 'Take photo', 'Share certificate');

  await expect(app.getText('A photo is still uploading')).toBeVisible();
});

test('an install photo is uploaded', async ({ app, page }) => {
  await passCheck(app);
  const upload = page.waitForResponse(
    (response) => response.url().endsWith('/photos') && response.request().method() === 'POST',
  );

  await app.tapControls('Add wiring photo', 'Take photo');

  expect(await (await upload).json()).toMatchObject({ kind: 'wiring', mime: 'image/jpeg' });
});

test('photos that fail to load are not shown as missing', async ({ app }) => {
  await app.failRequests('/mappings/*/photos');

  await passCheck(app);

  await expect(app.getText("Earlier photos didn't load")).toBeVisible();
});

test('an installation opens its vehicle', async ({ app }) => {
  await openFittedDevice(app);
  await app.tapControls('More actions', 'History', 'KA01AB1234');

  await app.tapControls('KA01AB1234 Tata Ace');

  await expect(app.getControl('Edit vehicle')).toBeVisible();
});

test('a photo that is deleted during its upload stays deleted', async ({ app, page }) => {
  await passCheck(app);
  await expect(app.getControl('Add wiring photo')).toBeVisible();
  const heldRoutes = [];
  await app.interceptRequests('/mappings/*/photos', (route) =>
    route.request().method() === 'POST' ? heldRoutes.push(route) : route.continue(),
  );
  await app.tapControls('Add wiring photo', 'Take photo', 'Wiring photo', 'Delete photo');
  await app.confirmDialog('Delete');

  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await heldRoutes[0].continue();

  expect((await deletion).status()).toBe(204);
  await expect(app.getControl('Add wiring photo')).toBeVisible();
});

test('"Add another" keeps the customer, make, model and type', async ({ app }) => {
  await passCheck(app);
  await app.setOffline(true);

  await app.tapControls('Add another for this customer');
  await app.scanCode(generateSerial());

  await expect(app.getText('Lakeside Logistics')).toBeVisible();
  await expect(app.getField('Make')).toHaveValue('Tata');
  await expect(app.getField('Model')).toHaveValue('Ace');
  await expect(app.getControl('Truck')).toBeChecked();
});

test('"Restart check" asks for the key to be turned again', async ({ app }) => {
  await turnKeyOnAndOff(await openFittedDevice(app));
  await expect(app.getText('Every signal is good')).toBeVisible();

  await app.tapControls('More actions', 'Restart check');

  await expect(app.getText('Turn the ignition on, then off')).toBeVisible();
});
