const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement and Live Activities, which expo-widgets adds unasked. Plugins run
 * last to first, so this one is listed first.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPush(config) {
  const unentitled = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(unentitled, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};
