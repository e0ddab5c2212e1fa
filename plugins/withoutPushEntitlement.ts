import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Reminders are local, yet expo-notifications always adds the push entitlement.
 * List this before it in app.json: the plugin listed first edits the file last.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPushEntitlement;
