const { testEnvironment } = require('jest-expo/jest-preset');

/**
 * Adds a global `setTimeZone(name)`. A test sees only a copy of `process.env`, so assigning TZ there
 * has no effect; an environment runs outside that sandbox.
 */
module.exports = class TimeZoneEnvironment extends require(testEnvironment) {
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
