const { randomUUID } = require('node:crypto');

const { buildCustomer, buildDevice, createDealer, listMail } = require('./support/backend');
const { expect, PDF_FILE, test } = require('./support/test');

let dealer;
let device;

async function addVehicleOffline(app, documentLabels = []) {
  await app.setOffline(true);
  await app.tapControls('Add Vehicle', 'New customer');
  await app.fillCustomer();
  await app.tapControls('Save customer');
  await app.scanCode(device.serial);
  await app.fillVehicle();
  await app.tapControls('Next: documents');
  for (const label of documentLabels) {
    await app.chooseFile(`${label}: choose file`, PDF_FILE);
    await expect(app.getControl(`Remove ${label}`)).toBeVisible();
  }
  await app.tapControls('Save');
  await expect(app.getControl('Needs connection')).toBeVisible();
}

test.beforeEach(async ({ app }) => {
  device = buildDevice();
  dealer = await createDealer({
    devices: [device],
    customers: [
      buildCustomer(),
      buildCustomer({ name: 'Metro Cabs', email: 'fleet@metrocabs.example' }),
    ],
  });
  await app.signIn(dealer.installer);
});

test('a customer made offline is counted, and syncs on reconnecting', async ({ app }) => {
  await app.setOffline(true);
  await app.tapControls('Accounts');
  await app.createCustomer();
  await app.tapControls('Go back', 'Go back');
  await expect(app.getControl('1 to sync')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getControl('0 to sync')).toBeVisible();
  expect((await dealer.fetchRecord('/customers?search=Hilltop')).items).toHaveLength(1);
});

test('a create whose response is dropped makes one customer and one invitation', async ({
  app,
}) => {
  const email = `fleet@${dealer.domain}`;
  await app.tapControls('Accounts');
  await expect(app.getText('Metro Cabs')).toBeVisible();
  await app.dropNextResponse('/customers');

  await app.createCustomer({ email });

  await expect(app.getControl('Resend')).toBeVisible();
  expect((await dealer.fetchRecord('/customers?search=Hilltop')).items).toHaveLength(1);
  expect(await listMail(email)).toHaveLength(1);
});

test('a customer, a vehicle and three documents arrive in order after a restart', async ({
  app,
  page,
}) => {
  await addVehicleOffline(app, ['Registration', 'Fitness', 'Pollution']);

  await page.goto('about:blank');
  await app.setOffline(false);
  await app.openApp();

  await expect(app.getControl('0 to sync')).toBeVisible();
  const { items } = await dealer.fetchRecord('/activity?limit=5');
  expect(items.reverse().map((entry) => entry.details.documentKind ?? entry.action)).toEqual([
    'customer_created',
    'vehicle_created',
    'registration',
    'fitness',
    'pollution',
  ]);
});

test('"Fit device" has the serial that was scanned offline', async ({ app }) => {
  await addVehicleOffline(app);

  await app.setOffline(false);
  await app.tapControls('Fit device', 'Confirm fitting');

  await expect
    .poll(() => dealer.fetchRecord(`/devices/${device.serial}`))
    .toMatchObject({ status: 'installed' });
});

test('a vehicle that waits on a failing server does not ask for a connection', async ({ app }) => {
  await addVehicleOffline(app);
  await app.failRequests('/vehicles');

  await app.setOffline(false);

  await expect(app.getControl('Fit device once synced')).toBeDisabled();
});

test.describe('when a colleague has created the same customer', () => {
  test.beforeEach(async ({ app }) => {
    await addVehicleOffline(app);
    await dealer.sendRequest(
      'POST',
      '/customers',
      buildCustomer({ id: randomUUID(), name: 'Hilltop Milk', email: 'fleet@hilltop.example' }),
    );
    await app.setOffline(false);
    await app.tapControls('Go back', '2 to sync');
  });

  test('"Use existing customer" saves the vehicle under them', async ({ app }) => {
    await app.tapControls('Use existing customer');

    await expect
      .poll(() => dealer.fetchRecord('/vehicles'))
      .toMatchObject({ items: [{ customerName: 'Hilltop Milk' }] });
  });

  test('correcting the e-mail saves the vehicle under a new customer', async ({ app }) => {
    await app.tapControls('Edit customer');
    await app.fillFields({ 'E-mail': 'office@hilltop.example' });
    await app.tapControls('Save customer');

    await expect
      .poll(() => dealer.fetchRecord('/vehicles'))
      .toMatchObject({ items: [{ customerName: 'Hilltop Dairy' }] });
  });

  test('Discard says what else it discards', async ({ app }) => {
    await app.tapControls('Discard');

    await expect(app.getText('This also discards New vehicle (KA01AB1234).')).toBeVisible();
  });
});

test('five 503s show "Sync failed"', async ({ app, page }) => {
  await page.clock.install();
  await app.tapControls('Accounts');
  await app.failRequests('/customers');
  await app.createCustomer();
  await app.tapControls('Go back', 'Go back', '1 to sync');

  await app.exhaustSyncAttempts();

  await expect(app.getText('Hilltop Dairy · tried 5 times')).toBeVisible();
});

test('the app starts offline, signed in, and searches the customers that it last saw', async ({
  app,
  page,
}) => {
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Metro Cabs'));
  await app.interceptRequests('/**', (route) => route.abort());

  await page.reload();
  await app.tapControls('Add Vehicle');
  await app.typeSearch('metro');

  await expect(app.getControl('Metro Cabs')).toBeVisible();
  await expect(app.getControl('Lakeside Logistics')).toBeHidden();
});

test('signing out warns of unsent work', async ({ app }) => {
  await addVehicleOffline(app);

  await app.tapControls('Go back', 'User menu', 'Sign out');

  await expect(app.getText('Sign out with 2 changes unsent?')).toBeVisible();
});
