const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-widgets and expo-notifications both add the push entitlement, but every alert here is local.
 * Plugins run last to first, so this one is listed first.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
