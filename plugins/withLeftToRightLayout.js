const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Stops Android from mirroring the app, which is in English only, under a right-to-left system language. */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.$['android:supportsRtl'] = 'false';
    // The manifest merge would otherwise fail on a library that declares the opposite.
    application.$['tools:replace'] = 'android:supportsRtl';
    return manifestConfig;
  });
}

module.exports = withLeftToRightLayout;
