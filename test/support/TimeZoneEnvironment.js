const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. A test's own `process.env` is a copy, which Date does not read. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
