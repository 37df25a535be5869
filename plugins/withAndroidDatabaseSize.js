const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * AsyncStorage caps its Android database at 6 MB by default; 200 full canvases need about 26 MB.
 */
const DATABASE_SIZE_MB = 64;

module.exports = function withAndroidDatabaseSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
