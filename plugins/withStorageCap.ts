import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Android stops AsyncStorage at 6 MB unless told otherwise, and a full ledger needs more. */
const withStorageCap: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (properties) => {
    properties.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      properties.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return properties;
  });

export default withStorageCap;
