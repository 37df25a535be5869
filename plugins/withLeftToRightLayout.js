const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android mirrors layouts for right-to-left languages, which would separate ink from touches. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
