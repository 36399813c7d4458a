const { TestEnvironment } = require('jest-environment-node');

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds a global setTimeZone. A test's own `process.env` is a copy, so setting TZ there has no effect. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => (process.env.TZ = timeZone);
  }

  async teardown() {
    process.env.TZ = initialTimeZone;
    await super.teardown();
  }
};
