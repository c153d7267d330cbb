const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-widgets and expo-notifications both add it, but every alert here is local. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** expo-task-manager adds it, but the re-check runs as a processing task. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    const info = mod.modResults;
    info.UIBackgroundModes = info.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
}

/** Plugins run last to first, so this one is listed first. */
module.exports = (config) => withoutPush(withoutBackgroundFetch(config));
