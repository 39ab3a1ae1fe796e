const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for Apple's push entitlement, which local notifications do not need.
 * Plugins edit a file in reverse order, so this one is listed before it.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
