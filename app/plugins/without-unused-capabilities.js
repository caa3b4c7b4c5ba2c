const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Removes two iOS capabilities that the app does not use: push notifications (added by expo-notifications) and
 * background fetch (added by expo-task-manager). It must be the first plugin in app.json, since mods run in reverse.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
