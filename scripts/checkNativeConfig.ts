/** Runs `expo prebuild` on a temporary copy of the configuration and asserts on the projects that it writes. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

type ManifestElement = { $: Record<string, string | undefined> };

const PROJECT_ROOT = resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];
const APP_GROUPS = ['group.app.legible.inspector'];
const MIN_DATABASE_SIZE_MEGABYTES = 100;

function runPrebuild(outputDirectory: string): void {
  for (const path of PREBUILD_INPUTS)
    cpSync(join(PROJECT_ROOT, path), join(outputDirectory, path), { recursive: true });
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

/** Returns the sorted last segments of the names of the `elements` that the manifest merger keeps or removes. */
function listNames(elements: ManifestElement[] | undefined, outcome: 'kept' | 'removed'): string[] {
  return (elements ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (outcome === 'removed'))
    .map(({ $ }) => $['android:name']?.split('.').at(-1) ?? '')
    .sort();
}

async function checkManifest(androidDirectory: string): Promise<void> {
  const { Manifest } = AndroidConfig;
  const document = await Manifest.readAndroidManifestAsync(
    join(androidDirectory, 'app/src/main/AndroidManifest.xml'),
  );
  const permissions = document.manifest['uses-permission'];
  assert.deepEqual(listNames(permissions, 'kept'), ['CAMERA', 'INTERNET', 'NFC', 'VIBRATE']);
  assert.deepEqual(listNames(permissions, 'removed'), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);

  const application = Manifest.getMainApplicationOrThrow(document);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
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

function checkGradleProperties(androidDirectory: string): void {
  const properties = readFileSync(join(androidDirectory, 'gradle.properties'), 'utf8');
  const size = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1]);
  assert.ok(
    size >= MIN_DATABASE_SIZE_MEGABYTES,
    `AsyncStorage_db_size_in_MB is ${size}; expected at least ${MIN_DATABASE_SIZE_MEGABYTES}`,
  );
}

/** The parser's objects have no prototype, which `deepEqual` would report, so they are cloned. */
function readPlist(path: string): ReturnType<typeof plist.parse> {
  return structuredClone(plist.parse(readFileSync(path, 'utf8')));
}

function checkIosApp(iosDirectory: string): void {
  const info = readPlist(join(iosDirectory, 'Legible/Info.plist'));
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
  assert.deepEqual(readPlist(join(iosDirectory, 'Legible/Legible.entitlements')), {
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
    'com.apple.security.application-groups': APP_GROUPS,
  });
}

function checkShareExtension(extensionDirectory: string): void {
  const { NSExtension } = readPlist(join(extensionDirectory, 'ShareExtension-Info.plist'));
  assert.deepEqual(NSExtension.NSExtensionAttributes.NSExtensionActivationRule, {
    NSExtensionActivationSupportsImageWithMaxCount: 1,
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
  });
  assert.deepEqual(readPlist(join(extensionDirectory, 'ShareExtension.entitlements')), {
    'com.apple.security.application-groups': APP_GROUPS,
  });
}

async function checkNativeConfig(): Promise<void> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'legible-prebuild-'));
  try {
    runPrebuild(outputDirectory);
    await checkManifest(join(outputDirectory, 'android'));
    checkGradleProperties(join(outputDirectory, 'android'));
    checkIosApp(join(outputDirectory, 'ios'));
    checkShareExtension(join(outputDirectory, 'ios/InspectinLegible'));
    console.log('The generated Android and iOS configuration is as expected.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkNativeConfig();
