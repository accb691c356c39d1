const { expect } = require('@playwright/test');

const { API_URL, PREVIEW_URL } = require('./urls');

const PREFETCHED_PATHS = ['/customers', '/vehicles', '/devices'];
const UNAVAILABLE_RESPONSE = { status: 503, json: { code: 'unavailable' } };

function buildPrefixPattern(prefix) {
  // A serial's bold ending is its own element, which can put a space in the name.
  const characters = [...prefix].map((character) => character.replace(/[^\w ]/, '\\$&'));
  return new RegExp(`^${characters.join(' ?')}(?!\\w)`);
}

/** Operates the preview as an installer would. Screens beneath the top one are hidden from it. */
class AppDriver {
  tapCount = 0;

  constructor(page) {
    this.page = page;
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  /** Finds the topmost control whose name starts with a string, or matches a pattern. */
  getControl(name) {
    const options = { name: name instanceof RegExp ? name : buildPrefixPattern(name) };
    return this.page.getByRole('button', options).or(this.page.getByRole('radio', options)).last();
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async tapControls(...names) {
    for (const name of names) {
      await this.getControl(name).click();
      this.tapCount += 1;
    }
  }

  async confirmDialog(label) {
    await this.page.getByRole('alertdialog').getByRole('button', { name: label }).click();
  }

  async fillFields(values) {
    for (const [label, value] of Object.entries(values)) {
      await this.getField(label).fill(value);
    }
  }

  async typeSearch(text) {
    await this.page.getByRole('searchbox').fill(text);
  }

  async openApp() {
    await this.page.goto(`${PREVIEW_URL}/?apiUrl=${API_URL}`);
  }

  async submitCredentials({ email, password }) {
    await this.fillFields({ 'E-mail': email, Password: password });
    await this.tapControls('Sign in');
  }

  /** Returns once the lists that the app keeps for offline use have arrived. */
  async signIn(login) {
    await this.openApp();
    const prefetches = PREFETCHED_PATHS.map((path) =>
      this.page.waitForEvent(
        'requestfinished',
        (request) => new URL(request.url()).pathname === path,
      ),
    );
    await Promise.all([this.submitCredentials(login), ...prefetches]);
    await expect(this.getText(/ready to fit/)).toBeVisible();
    this.tapCount = 0;
  }

  async dispatchEvent(name, detail) {
    await this.page.evaluate((event) => window.dispatchEvent(new CustomEvent(event.name, event)), {
      name,
      detail,
    });
  }

  async scanCode(payload) {
    await this.page.getByTestId('barcode-camera').waitFor();
    await this.dispatchEvent('preview:scan', payload);
  }

  async chooseFile(controlName, file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapControls(controlName);
    await (await chooser).setFiles(file);
  }

  async pickDate(controlName, date) {
    await this.tapControls(controlName);
    await this.fillFields({ Date: date });
    await this.tapControls('Set date');
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  /** Intercepts the app's requests to the API paths that match a glob. */
  async interceptRequests(pathGlob, handler, options) {
    await this.page.route(API_URL + pathGlob, handler, options);
  }

  /** Answers the app's requests to the matching paths with a 503. */
  async failRequests(pathGlob) {
    await this.interceptRequests(pathGlob, (route) => route.fulfill(UNAVAILABLE_RESPONSE));
  }

  /** Leaves every GET unanswered. The returned function fails those and all later ones. */
  async holdReads() {
    let failHeldRequests;
    const failure = new Promise((resolve) => {
      failHeldRequests = () => resolve(UNAVAILABLE_RESPONSE);
    });
    await this.interceptRequests('/**', async (route) =>
      route.request().method() === 'GET' ? route.fulfill(await failure) : route.continue(),
    );
    return failHeldRequests;
  }

  /** Lets the next request to a path reach the server, and loses its response. */
  async dropNextResponse(path) {
    await this.interceptRequests(path, (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
  }

  /** Skips the backoff until Pending sync shows a failure. It needs `page.clock.install()`. */
  async exhaustSyncAttempts() {
    await expect(async () => {
      await this.page.clock.fastForward(20_000);
      await expect(this.getText('Sync failed')).toBeVisible({ timeout: 500 });
    }).toPass();
  }

  /** Goes from a list of customers to the new customer's details. */
  async createCustomer(fields) {
    await this.tapControls('New customer');
    await this.fillCustomer(fields);
    await this.tapControls('Save customer');
    await expect(this.getControl('Edit customer')).toBeVisible();
  }

  async fillCustomer({
    name = 'Hilltop Dairy',
    mobile = '90000 00104',
    email = 'fleet@hilltop.example',
  } = {}) {
    await this.fillFields({ Name: name, Mobile: mobile, 'E-mail': email });
  }

  async fillVehicle(registration = 'KA01AB1234') {
    await this.fillFields({ Registration: registration, Make: 'Tata', Model: 'Ace', Year: '2024' });
  }
}

module.exports = { AppDriver };
