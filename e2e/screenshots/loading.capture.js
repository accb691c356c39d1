const {
  buildCustomer,
  buildDevice,
  buildVehicle,
  createDealer,
  generateSerial,
} = require('../support/backend');
const { test } = require('./support');

const ERROR_TEXT = "Couldn't load this";
const OFFLINE_TEXT = 'Not saved on this phone';

const VEHICLE_TAPS = ['1 renewal due', 'KA01AB1234'];
const FITTED_DEVICE = /check passed$/;
const INSTALLATION = /Fitted since/;

// The last of `taps` opens the screen, by a route on which the app has not yet seen its data.
const SCREENS = [
  { name: 'devices', taps: ['Devices'] },
  { name: 'unchecked', taps: ['1 install not checked'] },
  { name: 'accounts', taps: ['Accounts'] },
  { name: 'add-vehicle-1', taps: ['Add Vehicle'] },
  { name: 'renewals', taps: ['1 renewal due'] },
  { name: 'activity', taps: ['User menu', 'Activity Log'] },
  { name: 'team', taps: ['User menu', 'Team'] },
  {
    name: 'search',
    taps: ['Search'],
    search: 'KA9',
    offlineText: /Only the records on this phone/,
  },
  { name: 'customer', taps: ['User menu', 'Activity Log', 'Added customer Lakeside Logistics'] },
  { name: 'customer-vehicles', taps: ['Accounts', 'Lakeside Logistics'] },
  { name: 'vehicle', taps: VEHICLE_TAPS },
  { name: 'vehicle-documents', taps: ['Accounts', 'Lakeside Logistics', 'KA01AB1234'] },
  { name: 'document', taps: [...VEHICLE_TAPS, 'Insurance'] },
  { name: 'transfer-vehicle', taps: [...VEHICLE_TAPS, 'More actions', 'Transfer'] },
  { name: 'change-vehicle', taps: [...VEHICLE_TAPS, 'More actions', 'Move or remove'] },
  { name: 'installation', taps: [...VEHICLE_TAPS, INSTALLATION] },
  { name: 'check', taps: [...VEHICLE_TAPS, INSTALLATION, 'Passed'] },
  { name: 'device', taps: [...VEHICLE_TAPS, FITTED_DEVICE] },
  { name: 'device-history', taps: [...VEHICLE_TAPS, FITTED_DEVICE, 'More actions', 'History'] },
  {
    name: 'signal',
    taps: [...VEHICLE_TAPS, FITTED_DEVICE, 'Main power'],
    errorText: 'No chart for now',
    offlineText: /^Offline/,
  },
  {
    name: 'vehicle-picker',
    taps: ['Devices', /KA01AB1234/, 'More actions', 'Change Vehicle', 'Pick a vehicle'],
  },
];

// Each edit duplicates another record's unique field, so the server refuses it.
const REFUSED_EDITS = [
  {
    name: 'edit-customer',
    taps: ['Accounts', 'Lakeside Logistics'],
    noun: 'customer',
    fields: { 'E-mail': 'fleet@metrocabs.example' },
  },
  {
    name: 'edit-vehicle',
    taps: VEHICLE_TAPS,
    noun: 'vehicle',
    fields: { Registration: 'KA03HT9052' },
  },
];

function createSmallDealer() {
  const devices = [buildDevice(), buildDevice({ isPaused: true })];
  const documents = [{ kind: 'insurance', expiresInDays: 18 }];
  const vehicles = [
    buildVehicle({ deviceSerial: devices[0].serial, isChecked: true, documents }),
    buildVehicle({ registration: 'KA03HT9052', deviceSerial: devices[1].serial }),
  ];
  const customers = [
    buildCustomer({ vehicles }),
    buildCustomer({ name: 'Metro Cabs', email: 'fleet@metrocabs.example' }),
  ];
  return createDealer({ devices, customers });
}

/** Captures the screen that `openScreen` opens: waiting for the server, after a 503, and offline. */
async function captureUnloadedStates(
  { app, capture },
  { name, errorText = ERROR_TEXT, offlineText = OFFLINE_TEXT },
  openScreen,
) {
  const failHeldRequests = await app.holdReads();
  await openScreen();
  await capture(`${name}-loading`);
  failHeldRequests();
  await capture(`${name}-error`, errorText);
  await app.setOffline(true);
  await capture(`${name}-uncached`, offlineText);
}

test('home without data', async ({ app, capture }) => {
  const { admin } = await createDealer();
  await app.openApp();
  await captureUnloadedStates({ app, capture }, { name: 'home' }, () =>
    app.submitCredentials(admin),
  );
});

for (const { taps, search, ...screen } of SCREENS) {
  test(`${screen.name} without data`, async ({ app, capture }) => {
    // The prefetched lists and the thumbnails would otherwise fill the cache.
    await app.failRequests('/*limit=200*');
    await app.failRequests('/documents/**');
    await app.signIn((await createSmallDealer()).admin);
    await app.tapControls(...taps.slice(0, -1));
    await app.getControl(taps.at(-1)).waitFor();

    await captureUnloadedStates({ app, capture }, screen, async () => {
      await app.tapControls(taps.at(-1));
      if (search) {
        await app.typeSearch(search);
      }
    });
  });
}

// An edit form lacks its record only when Pending sync opens it after the cache has dropped that record.
for (const { name, taps, noun, fields } of REFUSED_EDITS) {
  test(`${name} without data`, async ({ app, capture, page }) => {
    await app.failRequests('/*limit=200*');
    await app.signIn((await createSmallDealer()).admin);
    await app.tapControls(...taps, `Edit ${noun}`);
    await app.fillFields(fields);
    await app.setOffline(true);
    await app.tapControls(`Save ${noun}`);
    await app.getText('Waiting to sync').waitFor();
    await app.setOffline(false);
    await app.getText('Sync failed').waitFor();
    await page.addInitScript(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith('readCache'))
        .forEach((key) => localStorage.removeItem(key)),
    );
    await page.reload();
    await app.tapControls('1 to sync');

    await captureUnloadedStates({ app, capture }, { name }, () => app.tapControls(`Edit ${noun}`));
  });
}

test('fit-device without data', async ({ app, capture }) => {
  await app.signIn((await createSmallDealer()).admin);
  await app.setOffline(true);
  await app.tapControls('Add Vehicle', 'Metro Cabs');
  await app.scanCode(generateSerial());
  await app.fillVehicle('KA09ZZ4410');
  await app.tapControls('Next: documents', 'Save');
  await app.getControl('Needs connection').waitFor();
  await app.setOffline(false);
  await app.getControl(/^Fit device$/).waitFor();

  await captureUnloadedStates({ app, capture }, { name: 'fit-device' }, () =>
    app.tapControls('Fit device'),
  );
});

test('signals without data', async ({ app, capture, page }) => {
  await page.routeWebSocket('**/telemetry/*', () => {});
  await app.signIn((await createSmallDealer()).admin);
  await app.tapControls('Devices', /KA01AB1234/);
  await capture('device-live-loading');
  await app.setOffline(true);
  await capture('device-live-uncached', 'No values on this phone');
});
