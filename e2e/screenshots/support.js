const path = require('node:path');

const [workingDealer] = require('../../dev/seed.json');
const { createDealer, generateSerial } = require('../support/backend');
const { expect, test: baseTest } = require('../support/test');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const test = baseTest.extend({
  /** Saves a picture once `readyText` is on screen and two frames in a row are the same. */
  capture: async ({ app, page }, runTest, { project }) => {
    await runTest(async (name, readyText) => {
      const options = { path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) };
      if (!readyText) {
        await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
        await page.screenshot(options);
        return;
      }
      await expect(app.getText(readyText)).toBeVisible();
      await page.mouse.move(0, 0);
      await expect
        .poll(async () => (await page.screenshot()).equals(await page.screenshot(options)))
        .toBe(true);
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
