const { buildCustomer, buildDevice, buildVehicle, createDealer } = require('./support/backend');
const { expect, test } = require('./support/test');

let dealer;
let fitted;
let neighbour;
let spare;

const fetchDevice = ({ serial }) => dealer.fetchRecord(`/devices/${serial}`);
const fetchHistory = ({ serial }) => dealer.fetchRecord(`/devices/${serial}/history`);

test.beforeEach(async ({ app }) => {
  [fitted, neighbour, spare] = [buildDevice(), buildDevice(), buildDevice()];
  const vehicles = [
    buildVehicle({ deviceSerial: fitted.serial }),
    buildVehicle({ registration: 'KA03HT9052' }),
    buildVehicle({ registration: 'KA05MN7781', deviceSerial: neighbour.serial }),
  ];
  dealer = await createDealer({
    devices: [fitted, neighbour, spare],
    customers: [buildCustomer({ vehicles })],
  });
  await app.signIn(dealer.admin);
  await app.tapControls('Change Vehicle');
  await app.scanCode(fitted.serial);
});

test('a move ends one mapping, starts another and opens Device Live', async ({ app }) => {
  await app.tapControls('Pick a vehicle', 'KA03HT9052', 'Confirm move');

  await expect(app.getControl('Install check')).toBeVisible();
  expect(await fetchDevice(fitted)).toMatchObject({ status: 'installed' });
  expect((await fetchHistory(fitted)).mappings).toMatchObject([
    { vehicle: { registration: 'KA03HT9052' }, endedAt: null },
    { vehicle: { registration: 'KA01AB1234' }, endedAt: expect.any(String) },
  ]);
});

test('a move to a new vehicle goes through Add Vehicle', async ({ app }) => {
  await app.tapControls('Pick a vehicle', 'Add a vehicle', 'Lakeside Logistics');
  await app.fillVehicle('KA09ZZ4410');

  await app.tapControls('Next: documents', 'Save');

  await expect
    .poll(() => fetchDevice(fitted))
    .toMatchObject({ mapping: { vehicle: { registration: 'KA09ZZ4410' } } });
});

test('a move to a vehicle with a device asks first, naming that device', async ({ app, page }) => {
  await app.tapControls('Pick a vehicle', 'KA05MN7781', 'Confirm move');
  await expect(page.getByRole('alertdialog')).toContainText(neighbour.serial);

  await app.confirmDialog('Replace it');

  await expect.poll(() => fetchDevice(neighbour)).toMatchObject({ status: 'unassigned' });
});

test('a device goes for service and returns to stock', async ({ app }) => {
  await app.tapControls('Send for service');
  await app.fillFields({ Reason: 'Restarts on rough roads' });
  await app.tapControls('Confirm service', 'Change Vehicle');
  await app.scanCode(fitted.serial);
  await expect(app.getText('In service')).toBeVisible();
  await expect(app.getText('Open')).toBeVisible();

  await app.tapControls('Return from service', 'Confirm return');

  await expect(app.getText('Unassigned')).toBeVisible();
  expect((await fetchHistory(fitted)).tickets).toMatchObject([
    { reason: 'Restarts on rough roads', closedAt: expect.any(String) },
  ]);
});

test('"Send for service" goes straight to its reason', async ({ app }) => {
  await app.tapControls('Send for service');

  await expect(app.getField('Reason')).toBeFocused();
});

test('a removed device can be retired', async ({ app }) => {
  await app.tapControls('Remove from vehicle', 'Confirm removal');

  await app.tapControls('Devices', fitted.serial, 'More actions', 'Retire device');
  await app.confirmDialog('Retire');

  await expect.poll(() => fetchDevice(fitted)).toMatchObject({ status: 'retired' });
});

test('a faulty device is replaced from its vehicle', async ({ app }) => {
  await expect(app.getText('Send for service')).toBeVisible();
  await app.tapControls(
    'Go back',
    'Accounts',
    'Lakeside Logistics',
    'KA01AB1234',
    'More actions',
    'Replace device',
  );

  await app.scanCode(spare.serial);
  await app.fillFields({ Reason: 'No GPS fix' });
  await app.tapControls('Confirm replacement');

  await expect(app.getControl('Install check')).toBeVisible();
  expect(await fetchDevice(fitted)).toMatchObject({
    status: 'in_service',
    ticket: { reason: 'No GPS fix' },
  });
  expect(await fetchDevice(spare)).toMatchObject({
    mapping: { vehicle: { registration: 'KA01AB1234' } },
  });
});

test('offline, a change says "Needs connection"', async ({ app }) => {
  await app.tapControls('Remove from vehicle');

  await app.setOffline(true);

  await expect(app.getControl('Needs connection')).toBeDisabled();
});

test('a move whose response is lost is found to have happened', async ({ app }) => {
  await app.dropNextResponse('/mappings');

  await app.tapControls('Pick a vehicle', 'KA03HT9052', 'Confirm move');

  await expect(app.getControl('Install check')).toBeVisible();
});

test('a move is offered again only once it is known not to have happened', async ({
  app,
  page,
}) => {
  await app.interceptRequests('/mappings{,/*}', (route) => route.abort());
  await app.tapControls('Pick a vehicle', 'KA03HT9052', 'Confirm move');
  await expect(app.getControl('Confirm move')).toBeHidden();

  await page.unrouteAll();
  await app.tapControls('Check what happened');

  await expect(app.getText('Nothing was changed')).toBeVisible();
  await expect(app.getControl('Confirm move')).toBeEnabled();
});
