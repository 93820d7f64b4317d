const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const CAPACITY_MEGABYTES = 200;

/** Raises AsyncStorage's limit on Android from 6 MB, which a large wordbook would exceed. */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CAPACITY_MEGABYTES),
    );
    return gradleConfig;
  });
};
