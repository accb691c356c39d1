const { expect, test: baseTest } = require('@playwright/test');

const { AppDriver } = require('./AppDriver');

const PDF_FILE = {
  name: 'policy.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

const test = baseTest.extend({
  /** The app under test. An uncaught error or a crash report fails the test. */
  app: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await runTest(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

module.exports = { expect, PDF_FILE, test };
