const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Registers the backend through which ML Kit and Play Billing upload metrics. Without it, events are dropped. */
const TRANSPORT_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** Asks Google Play services to download a scanner interface that the app does not use. */
const DOWNLOAD_META_DATA = 'com.google.mlkit.vision.DEPENDENCIES';

/** Returns `elements` with a marker that makes the manifest merger delete the libraries' element `name`. */
function addRemovalMarker(elements = [], name) {
  return [
    ...elements.filter((element) => element.$['android:name'] !== name),
    { $: { 'android:name': name, 'tools:node': 'remove' } },
  ];
}

function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalMarker(application.service, TRANSPORT_SERVICE);
    application['meta-data'] = addRemovalMarker(application['meta-data'], DOWNLOAD_META_DATA);
    return manifestConfig;
  });
}

module.exports = withoutMlKitTelemetry;
