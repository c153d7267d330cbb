const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-widgets and expo-notifications both add push, but every notification here is local.
 * Plugins run last to first, so this one is listed first.
 */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
