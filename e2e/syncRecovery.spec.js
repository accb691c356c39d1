// The queue's recovery from lost responses, refusals and ended sessions, against the real server.
const { randomUUID } = require('node:crypto');

const { buildCustomer, buildVehicle, createDealer } = require('./support/backend');
const { expect, PDF_FILE, test } = require('./support/test');

let dealer;
let vehicle;
let vehiclePath;

const fetchStoredVehicle = () => dealer.fetchRecord(vehiclePath);

async function editVehicle(app, fields) {
  await app.tapControls('Edit vehicle');
  await app.fillFields(fields);
  await app.tapControls('Save vehicle');
  await expect(app.getControl('Save vehicle')).toBeHidden();
}

async function returnHome(app) {
  await app.tapControls('Go back', 'Go back', 'Go back');
}

test.beforeEach(async ({ app }) => {
  dealer = await createDealer({ customers: [buildCustomer({ vehicles: [buildVehicle()] })] });
  [vehicle] = (await dealer.fetchRecord('/vehicles')).items;
  vehiclePath = `/vehicles/${vehicle.id}`;
  await app.signIn(dealer.installer);
  await app.tapControls('Accounts', 'Lakeside Logistics', 'KA01AB1234');
  await expect(app.getControl('Add a document')).toBeVisible();
});

test("an edit whose response is lost does not undo a colleague's later edit", async ({ app }) => {
  let isResponseDropped = false;
  await app.interceptRequests(vehiclePath, async (route) => {
    if (isResponseDropped || route.request().method() !== 'PATCH') {
      return route.continue();
    }
    isResponseDropped = true;
    await route.fetch();
    await dealer.sendRequest('PATCH', vehiclePath, { year: 2019 });
    return route.abort();
  });

  await editVehicle(app, { Make: 'Eicher', Year: '2021' });
  await returnHome(app);
  await expect(app.getControl('0 to sync')).toBeVisible();

  expect(await fetchStoredVehicle()).toMatchObject({ make: 'Eicher', year: 2019 });
});

test('an edit outlasts its session, and is sent after the next sign-in', async ({ app }) => {
  const { items } = await dealer.fetchRecord('/installers');
  const installerPath = `/installers/${items.find(({ role }) => role === 'installer').id}`;
  await app.setOffline(true);
  await editVehicle(app, { Year: '2021' });
  await dealer.sendRequest('PATCH', installerPath, { active: false });
  await dealer.sendRequest('PATCH', installerPath, { active: true });
  await app.setOffline(false);
  await expect(app.getText('Your session has ended')).toBeVisible();

  await app.submitCredentials(dealer.installer);

  await expect.poll(fetchStoredVehicle).toMatchObject({ year: 2021 });
});

test("correcting a refused edit keeps that edit's other fields", async ({ app }) => {
  await app.setOffline(true);
  await editVehicle(app, { Registration: 'KA05MN7788', Year: '2021' });
  await dealer.sendRequest(
    'POST',
    '/vehicles',
    buildVehicle({ id: randomUUID(), customerId: vehicle.customerId, registration: 'KA05MN7788' }),
  );
  await app.setOffline(false);
  await returnHome(app);
  await app.tapControls('1 to sync');
  await expect(app.getText('Sync failed')).toBeVisible();

  await editVehicle(app, { Registration: 'KA05MN7789' });

  await expect.poll(fetchStoredVehicle).toMatchObject({ registration: 'KA05MN7789', year: 2021 });
});

test('a document of a vehicle that a colleague deleted fails with the cause', async ({ app }) => {
  await app.setOffline(true);
  await app.tapControls('Add a document', 'Fitness');
  await app.chooseFile('Choose file', PDF_FILE);
  await app.tapControls('Save document');
  await expect(app.getText('Waiting to sync')).toBeVisible();
  await returnHome(app);
  await dealer.sendRequest('DELETE', vehiclePath);

  await app.setOffline(false);
  await app.tapControls('1 to sync');

  await expect(app.getText(/^This record no longer exists/)).toBeVisible();
});
