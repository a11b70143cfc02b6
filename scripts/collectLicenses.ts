import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import type { DataCredit, Licenses } from '@/types/licenses';

type Manifest = { name: string; license?: string; dependencies?: Record<string, string> };

type Credit = { name: string; license: string; text: string };

const PROJECT_ROOT = resolve(__dirname, '..');
const DATA_DIRECTORY = join(PROJECT_ROOT, 'assets/data');

/** Packages that are absent from a release build: types, build tools, the dev client and the browser preview. */
const UNSHIPPED_PACKAGE =
  /^(@types\/|@testing-library\/|@radix-ui\/react-tabs$|@expo\/(config|plist|schema-utils|metro-runtime|log-box)|(expo-build-properties|expo-dev-client|expo-server|react-dom|vaul|xml2js)$)/;

/** These packages also depend on build tools or on Node-only code, so only the listed dependencies ship. */
const SHIPPED_DEPENDENCIES: Record<string, string[]> = {
  axios: [],
  expo: [
    '@babel/runtime',
    '@expo/dom-webview',
    '@ungap/structured-clone',
    'expo-asset',
    'expo-keep-awake',
    'expo-modules-core',
  ],
  'expo-asset': [],
  'expo-constants': [],
  'expo-splash-screen': [],
  'react-native': [
    '@react-native/assets-registry',
    '@react-native/js-polyfills',
    '@react-native/virtualized-lists',
    'abort-controller',
    'base64-js',
    'flow-enums-runtime',
    'memoize-one',
    'metro-runtime',
    'nullthrows',
    'promise',
    'regenerator-runtime',
    'scheduler',
    'stacktrace-parser',
    'whatwg-fetch',
  ],
  'react-native-worklets': [],
  'stacktrace-parser': [],
};

/** npm installs these as peer dependencies, so no `dependencies` field lists them. */
const SHIPPED_PEERS = ['asn1js'];

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

/** Finds the package `name` as Node does for a module in `directory`. */
function findPackageDirectory(name: string, directory: string): string {
  const packageDirectory = join(directory, 'node_modules', name);
  if (existsSync(packageDirectory)) return packageDirectory;
  if (directory === PROJECT_ROOT) throw new Error(`package ${name} is not installed`);
  return findPackageDirectory(name, dirname(directory));
}

/** Removes horizontal rules and joins the lines of each paragraph, so that the text wraps at the width of a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[\t ]*[-=]{3,}[\t\r ]*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageCredit(directory: string): Credit {
  const { name, license = 'See the text' } = readJson<Manifest>(join(directory, 'package.json'));
  const text = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|copying|notice)(?!_font)/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
    .join('\n\n');
  return {
    name,
    license,
    text: text === '' ? `This package is published under the ${license} licence.` : text,
  };
}

/** Credits the dependencies in package.json and, transitively, theirs. */
function listLibraryCredits(): Credit[] {
  const directories = new Set([
    PROJECT_ROOT,
    ...SHIPPED_PEERS.map((name) => findPackageDirectory(name, PROJECT_ROOT)),
  ]);
  for (const directory of directories) {
    const { name, dependencies = {} } = readJson<Manifest>(join(directory, 'package.json'));
    for (const dependency of SHIPPED_DEPENDENCIES[name] ?? Object.keys(dependencies)) {
      if (!UNSHIPPED_PACKAGE.test(dependency)) directories.add(findPackageDirectory(dependency, directory));
    }
  }
  directories.delete(PROJECT_ROOT);
  const creditsByName = new Map(
    [...directories].map(readPackageCredit).map((credit) => [credit.name, credit]),
  );
  return [...creditsByName.values()].sort((left, right) => left.name.localeCompare(right.name, 'en'));
}

function listFontCredits(): Credit[] {
  const readFontLicense = (packageName: string): string =>
    readFileSync(join(findPackageDirectory(packageName, PROJECT_ROOT), 'LICENSE_FONT'), 'utf8');
  return [
    { name: 'Public Sans', license: 'OFL-1.1', text: readFontLicense('@expo-google-fonts/public-sans') },
    {
      name: 'JetBrains Mono',
      license: 'OFL-1.1',
      text: readFontLicense('@expo-google-fonts/jetbrains-mono'),
    },
    {
      name: 'Material Icons',
      license: 'Apache-2.0',
      text: 'Copyright Google LLC.\n\nLicensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0',
    },
  ];
}

/** Collects what the licenses page shows from the installed packages and the metadata of the bundled data. */
export function collectLicenses(): Licenses {
  const texts: string[] = [];

  function shareText({ name, license, text }: Credit): Licenses['libraries'][number] {
    const unwrappedText = unwrapParagraphs(text);
    if (!texts.includes(unwrappedText)) texts.push(unwrappedText);
    return { name, license, textIndex: texts.indexOf(unwrappedText) };
  }

  return {
    data: readdirSync(DATA_DIRECTORY)
      .filter((fileName) => fileName.endsWith('.meta.json'))
      .sort()
      .map((fileName) => readJson<DataCredit>(join(DATA_DIRECTORY, fileName))),
    fonts: listFontCredits().map(shareText),
    libraries: listLibraryCredits().map(shareText),
    texts,
  };
}
