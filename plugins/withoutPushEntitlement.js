const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the entitlement that expo-notifications adds for push. Local notifications need none.
 * List it before expo-notifications: the mods of an earlier plugin run later.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

module.exports = withoutPushEntitlement;
