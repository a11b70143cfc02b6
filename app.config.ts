import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.legible.inspector';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const BLACK = '#000000';
const CAMERA_USAGE = 'Legible uses the camera only to read barcodes and QR codes. Nothing is recorded.';

const config: ExpoConfig = {
  name: 'Legible',
  slug: 'legible',
  scheme: 'legible',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BLACK,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    infoPlist: {
      // The HTTP lookup must reach any http:// URL. iOS ignores this key if the dictionary has another one.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription:
        'Legible contacts a host on your local network only when you tap a lookup for it.',
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/initial.png',
      monochromeImage: './assets/images/initial.png',
      backgroundColor: BLACK,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/images/initial.png', imageWidth: 200, backgroundColor: BLACK }],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Legible reads barcodes and QR codes in the photo that you choose.',
        // `false` would block the camera for the whole app.
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-share-intent',
      {
        // The name in the share sheet. Its Xcode target must not be called Legible too.
        iosShareExtensionName: 'Inspect in Legible',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 1,
        },
        androidIntentFilters: ['text/*', 'image/*'],
      },
    ],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: 'Legible reads an NFC tag when you tap Read NFC. It never writes to one.',
        // App Store Connect rejects the NDEF entitlement; the TAG entitlement covers reading.
        includeNdefEntitlement: false,
        // The NDEF application on Type 4 tags, in its current and first versions.
        selectIdentifiers: ['D2760000850101', 'D2760000850100'],
      },
    ],
    './plugins/withAsyncStorageSize',
    './plugins/withLeftToRightLayout',
    './plugins/withoutMlKitTelemetry',
    './plugins/withSingleIntentDelivery',
  ],
  experiments: { typedRoutes: true },
  extra: { proListPrice: '$9.99', proProductId: 'legible_pro' },
};

export default config;
