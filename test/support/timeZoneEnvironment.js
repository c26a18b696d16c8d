const { TestEnvironment } = require("jest-environment-node");

const SYSTEM_TIME_ZONE = process.env.TZ;

function setTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/** Lets a test change the time zone. A test file sees only a copy of process.env, which Date does not read. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === "test_done") setTimeZone(SYSTEM_TIME_ZONE);
  }
};
