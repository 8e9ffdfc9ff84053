const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin<{ usage: string }>} */
module.exports = function withHomeKit(config, { usage }) {
  const entitled = withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.homekit'] = true;
    return mod;
  });
  return withInfoPlist(entitled, (mod) => {
    mod.modResults.NSHomeKitUsageDescription = usage;
    return mod;
  });
};
