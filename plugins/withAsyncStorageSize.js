const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets the size limit of the Android AsyncStorage database, which defaults to 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMb: number }>}
 */
const withAsyncStorageSize = (config, { sizeInMb }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMb),
    );
    return gradleConfig;
  });

module.exports = withAsyncStorageSize;
