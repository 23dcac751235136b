const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The app is in English. On a phone set to Arabic or Hebrew, Android would otherwise mirror every
 * view but not the pitch's drawing or its drop coordinates. iOS mirrors only localized apps.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    application.$['tools:replace'] = 'android:supportsRtl';
    return modConfig;
  });
};
