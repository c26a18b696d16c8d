const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the aps-environment entitlement that expo-notifications adds: reminders are local notifications.
 * List this plugin before expo-notifications, because mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
