const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement and the Live Activities key, which the expo-notifications and
 * expo-widgets plugins always add. The first plugin in app.json runs last, so list it before them.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutUnusedCapabilities(config) {
  config = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
};
