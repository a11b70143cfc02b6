/** Runs `expo prebuild` on a temporary copy of the configuration and asserts on the projects that it writes. */
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { runExpoCli } from './expoCli';
import { withTemporaryDirectory } from './withTemporaryDirectory';

type ManifestElement = { $: Record<string, string | undefined> };

const PROJECT_ROOT = resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];
const APP_GROUPS = ['group.app.legible.inspector'];

const GENERATED_PATHS = {
  manifest: 'android/app/src/main/AndroidManifest.xml',
  mainActivity: 'android/app/src/main/java/app/legible/inspector/MainActivity.kt',
  gradleProperties: 'android/gradle.properties',
  appInfo: 'ios/Legible/Info.plist',
  appEntitlements: 'ios/Legible/Legible.entitlements',
  extensionInfo: 'ios/InspectinLegible/ShareExtension-Info.plist',
  extensionEntitlements: 'ios/InspectinLegible/ShareExtension.entitlements',
};

/** The text of each file in `GENERATED_PATHS`. */
type GeneratedFiles = typeof GENERATED_PATHS;

function generateFiles(outputDirectory: string): GeneratedFiles {
  for (const path of PREBUILD_INPUTS)
    cpSync(join(PROJECT_ROOT, path), join(outputDirectory, path), { recursive: true });
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  runExpoCli(['prebuild', '--no-install'], outputDirectory);
  return Object.fromEntries(
    Object.entries(GENERATED_PATHS).map(([name, path]) => [
      name,
      readFileSync(join(outputDirectory, path), 'utf8'),
    ]),
  ) as GeneratedFiles;
}

/** Returns the sorted last segments of the names of the `elements` that the manifest merger keeps or removes. */
function listNames(elements: ManifestElement[] | undefined, outcome: 'kept' | 'removed'): string[] {
  return (elements ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (outcome === 'removed'))
    .map(({ $ }) => $['android:name']?.split('.').at(-1) ?? '')
    .sort();
}

async function checkManifest({ manifest }: GeneratedFiles): Promise<void> {
  const { Manifest } = AndroidConfig;
  const document = (await XML.parseXMLAsync(manifest)) as AndroidConfig.Manifest.AndroidManifest;
  const permissions = document.manifest['uses-permission'];
  assert.deepEqual(listNames(permissions, 'kept'), ['CAMERA', 'INTERNET', 'NFC', 'VIBRATE']);
  assert.deepEqual(listNames(permissions, 'removed'), [
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);

  const application = Manifest.getMainApplicationOrThrow(document);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
  assert.equal(application.$['android:supportsRtl'], 'false');
  assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  assert.deepEqual(listNames(application.service, 'removed'), ['TransportBackendDiscovery']);
  assert.deepEqual(listNames(application['meta-data'], 'removed'), ['DEPENDENCIES']);

  const activity = Manifest.getMainActivityOrThrow(document);
  const listIntentData = (action: string, attribute: string): unknown[] =>
    (activity['intent-filter'] ?? [])
      .filter((filter) => listNames(filter.action, 'kept').includes(action))
      .flatMap((filter) => (filter.data ?? []).map(({ $ }) => $[attribute]));
  assert.equal(activity.$['android:launchMode'], 'singleTask');
  assert.deepEqual(listIntentData('SEND', 'android:mimeType'), ['text/*', 'image/*']);
  assert.ok(
    listIntentData('VIEW', 'android:scheme').includes('legible'),
    'the manifest lacks the legible scheme',
  );
}

function checkAndroidSources({ mainActivity, gradleProperties }: GeneratedFiles): void {
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=100$/m);
  assert.match(mainActivity, /override fun onNewIntent\([^}]+ExpoShareIntentSingleton\.intent =/);
  assert.match(mainActivity, /override fun onCreate\([^}]+LAUNCHED_FROM_HISTORY[^}]+super\.onCreate\(/);
}

/** The parser's objects have no prototype, which `deepEqual` would report, so they are cloned. */
function parsePlist(text: string): ReturnType<typeof plist.parse> {
  return structuredClone(plist.parse(text));
}

function checkIosApp({ appInfo, appEntitlements }: GeneratedFiles): void {
  const info = parsePlist(appInfo);
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NFCReaderUsageDescription',
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of usageKeys) assert.match(info[key], /^Legible /, `${key} has a library's default text`);
  assert.deepEqual(info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: true });
  assert.ok(
    info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('legible'),
    'Info.plist lacks the legible scheme',
  );
  assert.deepEqual(info['com.apple.developer.nfc.readersession.iso7816.select-identifiers'], [
    'D2760000850101',
    'D2760000850100',
  ]);
  assert.deepEqual(parsePlist(appEntitlements), {
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
    'com.apple.security.application-groups': APP_GROUPS,
  });
}

function checkShareExtension({ extensionInfo, extensionEntitlements }: GeneratedFiles): void {
  const { NSExtension } = parsePlist(extensionInfo);
  assert.deepEqual(NSExtension.NSExtensionAttributes.NSExtensionActivationRule, {
    NSExtensionActivationSupportsImageWithMaxCount: 1,
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
  });
  assert.deepEqual(parsePlist(extensionEntitlements), {
    'com.apple.security.application-groups': APP_GROUPS,
  });
}

async function checkNativeConfig(): Promise<void> {
  const files = withTemporaryDirectory(generateFiles);
  await checkManifest(files);
  checkAndroidSources(files);
  checkIosApp(files);
  checkShareExtension(files);
  console.log('The generated Android and iOS configuration is as expected.');
}

void checkNativeConfig();
