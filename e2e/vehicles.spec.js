const { buildCustomer, buildVehicle, createDealer } = require('./support/backend');
const { expect, PDF_FILE, test } = require('./support/test');

let dealer;
let vehiclePath;

const fetchStoredVehicle = () => dealer.fetchRecord(vehiclePath);

function listReminders(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('preview.reminders')));
}

test.beforeEach(async ({ app }) => {
  const vehicles = [buildVehicle({ documents: [{ kind: 'insurance', expiresInDays: 18 }] })];
  dealer = await createDealer({
    customers: [
      buildCustomer({ vehicles }),
      buildCustomer({ name: 'Metro Cabs', email: 'fleet@metrocabs.example' }),
    ],
  });
  vehiclePath = `/vehicles/${(await dealer.fetchRecord('/vehicles')).items[0].id}`;
  await app.signIn(dealer.installer);
  await app.tapControls('1 renewal due', 'KA01AB1234');
  await expect(app.getControl('Insurance')).toBeVisible();
});

test('two installers edit different fields, and both edits stay', async ({ app }) => {
  await app.setOffline(true);
  await app.tapControls('Edit vehicle');
  await app.fillFields({ Year: '2021' });
  await app.tapControls('Save vehicle');
  await expect(app.getText('Waiting to sync')).toBeVisible();

  await dealer.sendRequest('PATCH', vehiclePath, { model: 'Intra' });
  await app.setOffline(false);

  await expect.poll(fetchStoredVehicle).toMatchObject({ year: 2021, model: 'Intra' });
});

test('a vehicle is transferred to another customer', async ({ app }) => {
  await app.tapControls('More actions', 'Transfer to another customer', 'Metro Cabs');
  await app.confirmDialog('Transfer');

  await expect.poll(fetchStoredVehicle).toMatchObject({ customerName: 'Metro Cabs' });
});

test('a vehicle is transferred to a new customer', async ({ app }) => {
  await app.tapControls('More actions', 'Transfer to another customer', 'New customer');
  await app.fillCustomer();
  await app.tapControls('Save customer');
  await app.confirmDialog('Transfer');

  await expect.poll(fetchStoredVehicle).toMatchObject({ customerName: 'Hilltop Dairy' });
});

test("a transfer does not offer the vehicle's present customer", async ({ app }) => {
  await app.tapControls('More actions', 'Transfer to another customer');

  await expect(app.getControl('Metro Cabs')).toBeVisible();
  await expect(app.getControl('Lakeside Logistics')).toBeHidden();
});

test('an unmapped vehicle is deleted', async ({ app }) => {
  await app.tapControls('More actions', 'Delete vehicle');
  await app.confirmDialog('Delete');

  await expect.poll(() => dealer.fetchRecord('/vehicles')).toMatchObject({ items: [] });
});

test('a photographed document is added', async ({ app }) => {
  await app.tapControls('Add a document', 'Fitness', 'Use camera', 'Take photo', 'Save document');

  await expect
    .poll(fetchStoredVehicle)
    .toMatchObject({ documents: [{ kind: 'insurance' }, { kind: 'fitness', mime: 'image/jpeg' }] });
});

test('a document is replaced', async ({ app }) => {
  await app.tapControls('Insurance', 'Replace');
  await app.chooseFile('Choose file', PDF_FILE);
  await app.pickDate('Set expiry date', '2031-03-31');
  await app.tapControls('Save document');

  await expect
    .poll(fetchStoredVehicle)
    .toMatchObject({ documents: [{ mime: 'application/pdf', expiresOn: '2031-03-31' }] });
});

test('deleting a document asks first, naming it', async ({ app }) => {
  await app.tapControls('Insurance', 'More actions', 'Delete document');

  await expect(app.getText('Delete the insurance document of KA01AB1234?')).toBeVisible();
});

test('a document is deleted', async ({ app }) => {
  await app.tapControls('Insurance', 'More actions', 'Delete document');
  await app.confirmDialog('Delete');

  await expect.poll(fetchStoredVehicle).toMatchObject({ documents: [] });
});

test('a new expiry date moves the reminders', async ({ app, page }) => {
  await app.tapControls('Insurance');

  await app.pickDate('Change date', '2041-03-31');

  await expect
    .poll(() => listReminders(page))
    .toMatchObject([{ date: '2041-03-01T03:30:00.000Z' }, { date: '2041-03-30T03:30:00.000Z' }]);
});

test('a tapped reminder opens its vehicle', async ({ app, page }) => {
  await app.tapControls('Go back', 'Go back');

  await app.dispatchEvent('preview:reminder-tap', (await listReminders(page))[0].data);

  await expect(app.getControl('Edit vehicle')).toBeVisible();
});

test('a saved vehicle that fails to refresh is marked as out of date', async ({ app }) => {
  await app.failRequests(vehiclePath);

  await app.tapControls('Go back', 'KA01AB1234');

  await expect(app.getText('This vehicle may be out of date')).toBeVisible();
});
