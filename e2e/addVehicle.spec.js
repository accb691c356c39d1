const { buildCustomer, buildDevice, buildVehicle, createDealer } = require('./support/backend');
const { expect, PDF_FILE, test } = require('./support/test');

let dealer;
let spare;
let other;

test.beforeEach(async ({ app }) => {
  [spare, other] = [buildDevice(), buildDevice()];
  dealer = await createDealer({
    devices: [spare, other],
    customers: [buildCustomer({ vehicles: [buildVehicle({ registration: 'KA03HT9052' })] })],
  });
  await app.signIn(dealer.installer);
  await app.tapControls('Add Vehicle', 'Lakeside Logistics');
  await app.scanCode(spare.serial);
  await app.fillVehicle();
});

test('the registration "ab 12" is rejected', async ({ app }) => {
  await app.fillVehicle('ab 12');

  await app.tapControls('Next: documents');

  await expect(app.getText(/This looks incomplete/)).toBeVisible();
});

test('a registration is stored in upper case', async ({ app }) => {
  await app.fillVehicle('ka 01 ab 1234');

  await app.tapControls('Next: documents', 'Save');

  await expect
    .poll(() => dealer.fetchRecord(`/devices/${spare.serial}`))
    .toMatchObject({ mapping: { vehicle: { registration: 'KA01AB1234' } } });
});

test('insurance without an expiry date cannot be saved', async ({ app }) => {
  await app.tapControls('Next: documents');
  await app.chooseFile('Insurance: choose file', PDF_FILE);
  await expect(app.getText('Required')).toBeVisible();

  await app.tapControls('Save');

  await expect(app.getText('Set the expiry date to save this document')).toBeVisible();
  expect((await dealer.fetchRecord('/vehicles?search=KA01AB1234')).items).toEqual([]);
});

for (const { name, buffer, message } of [
  {
    name: 'over 10 MB',
    buffer: Buffer.concat([PDF_FILE.buffer, Buffer.alloc(10 * 1024 * 1024)]),
    message: 'This file is too large. The limit is 10 MB.',
  },
  {
    name: 'of another type',
    buffer: Buffer.from('plain text'),
    message: 'This file is not a JPEG, PNG or PDF.',
  },
]) {
  test(`a file ${name} is refused with the reason`, async ({ app }) => {
    await app.tapControls('Next: documents');

    await app.chooseFile('Permit: choose file', { ...PDF_FILE, buffer });

    await expect(app.getText(message)).toBeVisible();
  });
}

test('scanning a VIN fills the chassis number', async ({ app }) => {
  await app.tapControls('Scan the VIN');

  await app.scanCode('MAT445056RZA12345');

  await expect(app.getField('Chassis no. (optional)')).toHaveValue('MAT445056RZA12345');
});

test("a field's text does not run under its button's icon", async ({ app }) => {
  const input = await app.getField('Chassis no. (optional)').boundingBox();
  const button = await app.getControl('Scan the VIN').boundingBox();

  expect(input.x + input.width).toBeLessThanOrEqual(button.x + button.width / 2);
});

test('a duplicate registration offers the existing vehicle, with the scanned device', async ({
  app,
}) => {
  await app.fillVehicle('KA03HT9052');

  await app.tapControls('Next: documents', 'Save', 'Open', 'Fit device', 'Confirm fitting');

  await expect
    .poll(() => dealer.fetchRecord(`/devices/${spare.serial}`))
    .toMatchObject({ mapping: { vehicle: { registration: 'KA03HT9052' } } });
});

test('when the mapping fails, the vehicle stays and takes another device', async ({ app }) => {
  await dealer.sendRequest('POST', `/devices/${spare.serial}/retire`);
  await app.tapControls('Next: documents', 'Save');
  await expect(app.getText('The device is retired.')).toBeVisible();

  await app.tapControls('Scan another');
  await app.scanCode(other.serial);
  await app.tapControls('Confirm fitting');

  await expect
    .poll(() => dealer.fetchRecord(`/devices/${other.serial}`))
    .toMatchObject({ mapping: { vehicle: { registration: 'KA01AB1234' } } });
});

test('a draft and its file survive the app being killed', async ({ app, page }) => {
  await app.tapControls('Next: documents');
  await app.chooseFile('Fitness: choose file', PDF_FILE);
  await expect(app.getText('Optional')).toBeVisible();

  await page.reload();
  await app.tapControls(
    'Finish adding a vehicle',
    'Save',
    'More actions',
    'Open vehicle',
    'Fitness',
  );

  await expect(app.getControl('Open PDF')).toBeVisible();
});

test('leaving asks first, and then forgets the draft', async ({ app }) => {
  await app.tapControls('Close');
  await app.confirmDialog('Discard');

  await app.tapControls('Add Vehicle');

  await expect(app.getText('Step 1 of 4')).toBeVisible();
});
