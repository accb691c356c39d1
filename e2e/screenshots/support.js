const path = require('node:path');

const [workingDealer] = require('../../dev/seed.json');
const { createDealer, generateSerial } = require('../support/backend');
const { expect, test: baseTest } = require('../support/test');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const test = baseTest.extend({
  /** Saves a picture of a skeleton, or of a still screen with `readyText` and no toast. */
  capture: async ({ app, page }, runTest, { project }) => {
    await runTest(async (name, readyText) => {
      const options = { path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) };
      await page.mouse.move(0, 0);
      if (!readyText) {
        await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
        await page.screenshot(options);
        return;
      }
      await expect(app.getText(readyText)).toBeVisible();
      await expect(page.getByTestId('toastAnimatedContainer').getByText(/./)).not.toBeInViewport();
      await expect
        .poll(async () => (await page.screenshot()).equals(await page.screenshot(options)))
        .toBe(true);
    });
  },

  /** Saves `<name>-<suffix>` for each of `screens`, reached from Home by its `taps` and `search`. */
  captureStates: async ({ app, capture, page }, runTest) => {
    await runTest(async (suffix, screens, { isOffline = false } = {}) => {
      for (const { name, taps, search, readyText } of screens) {
        await app.tapControls(...taps);
        if (search) {
          await app.typeSearch(search);
        }
        await app.getText(readyText).waitFor();
        await app.setOffline(isOffline);
        await capture(`${name}-${suffix}`, isOffline ? "You're offline" : readyText);
        await app.setOffline(false);
        await page.reload();
      }
    });
  },
});

/** Creates a copy of the development seed's working dealer, with serials of its own. */
async function createWorkingDealer() {
  let text = JSON.stringify(workingDealer);
  for (const { serial } of workingDealer.devices) {
    text = text.replaceAll(serial, generateSerial());
  }
  const spec = JSON.parse(text);
  const findSerial = (registration) =>
    spec.customers
      .flatMap((customer) => customer.vehicles)
      .find((vehicle) => vehicle.registration === registration).deviceSerial;
  return { ...(await createDealer(spec)), devices: spec.devices, findSerial };
}

module.exports = { createWorkingDealer, test };
