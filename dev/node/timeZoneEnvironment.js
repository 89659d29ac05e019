const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives a test file the global `setTimeZone(zone)`. Tests see only a copy of `process.env`, so
 * setting TZ there does nothing; an environment runs outside that sandbox.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  homeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
