const { TestEnvironment } = require('jest-environment-node');

// Tests see a copy of process.env, so only the environment can change the time zone.
module.exports = class ZonedEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};
