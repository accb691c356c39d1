// What a test does outside the app: the operator's set-up, a colleague's requests, the trackers.
const { API_URL, PANEL_URL } = require('./urls');

const PASSWORD = 'test-password';
const NUMBERS_PER_WORKER = 10_000;

let lastNumber = 9_000_000 + NUMBERS_PER_WORKER * Number(process.env.TEST_WORKER_INDEX);

async function fetchJson(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

/** Returns seven digits that are unique across Playwright's workers, which share one database. */
function generateUniqueNumber() {
  lastNumber += 1;
  return lastNumber;
}

function generateSerial() {
  return `35630704${generateUniqueNumber()}`;
}

function buildDevice(fields) {
  return { serial: generateSerial(), model: 'FMB920', ...fields };
}

function buildVehicle(fields) {
  return {
    registration: 'KA01AB1234',
    make: 'Tata',
    model: 'Ace',
    year: 2024,
    type: 'truck',
    ...fields,
  };
}

function buildCustomer(fields) {
  return {
    name: 'Lakeside Logistics',
    mobile: '+919000000101',
    email: 'fleet@lakeside.example',
    ...fields,
  };
}

/** Creates a dealer from a description in the form of dev/seed.json, with an admin and an installer. */
async function createDealer(spec = {}) {
  const domain = `southern${generateUniqueNumber()}.example`;
  const admin = {
    name: 'Workshop Admin',
    email: `admin@${domain}`,
    role: 'admin',
    password: PASSWORD,
  };
  const installer = {
    name: 'Field Installer',
    email: `installer@${domain}`,
    role: 'installer',
    password: PASSWORD,
  };
  const body = JSON.stringify({
    name: 'Southern Telematics',
    ...spec,
    installers: [admin, installer],
  });
  const [{ token }] = await fetchJson(`${PANEL_URL}/dealers`, { method: 'POST', body });

  const sendRequest = (method, path, payload) =>
    fetchJson(API_URL + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(payload),
    });
  return { admin, installer, domain, sendRequest, fetchRecord: (path) => sendRequest('GET', path) };
}

/** @param {{ isKeyOn?: boolean, isPaused?: boolean, fault?: string }} controls */
function setTracker(serial, controls) {
  return fetchJson(`${PANEL_URL}/trackers/${serial}`, {
    method: 'POST',
    body: new URLSearchParams(controls),
  });
}

async function turnKeyOnAndOff(serial, fault = '') {
  await setTracker(serial, { isKeyOn: true, fault });
  await setTracker(serial, { isKeyOn: false, fault });
}

function listMail(recipient) {
  return fetchJson(`${PANEL_URL}/messages?${new URLSearchParams({ to: recipient })}`);
}

module.exports = {
  buildCustomer,
  buildDevice,
  buildVehicle,
  createDealer,
  generateSerial,
  listMail,
  setTracker,
  turnKeyOnAndOff,
};
