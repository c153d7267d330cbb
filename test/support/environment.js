const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Adds `setTimeZone`. A test sees only a copy of `process.env`, so it cannot change the zone itself. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }
};
