/** Exports the production bundles for both phones and checks what is in them. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import licenses from '@/assets/data/licenses.json';
import { runExpoCli } from './expoCli';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 20_000_000;
const NON_PRODUCT_SOURCE = /^\/?(?:dev|test|scripts|benchmark)\//;
const PACKAGE_NAME = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

function listUncreditedPackages(sources: string[]): string[] {
  const packageNames = new Set(sources.flatMap((source) => PACKAGE_NAME.exec(source)?.[1] ?? []));
  const creditedNames = licenses.libraries.map(({ name }) => name);
  // A font package is credited under the name of its font.
  return [...packageNames].filter(
    (name) => !creditedNames.includes(name) && !name.startsWith('@expo-google-fonts/'),
  );
}

function checkBundle(bundleDirectory: string, platform: string): void {
  const bytecodeName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert(bytecodeName, `no Hermes bytecode in ${bundleDirectory}`);
  const bytecodePath = join(bundleDirectory, bytecodeName);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as { sources: string[] };
  const { size } = statSync(bytecodePath);

  assert(sources.includes('/engine/index.ts'), `the ${platform} source map does not list /engine/index.ts`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCT_SOURCE.test(source)),
    [],
    `the ${platform} bundle has non-product code`,
  );
  assert(
    size <= MAX_BYTECODE_BYTES,
    `the ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  assert.deepEqual(
    listUncreditedPackages(sources),
    [],
    `licenses.json omits packages in the ${platform} bundle`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(1)} MB of bytecode from ${sources.length} modules, product code only`,
  );
}

withTemporaryDirectory((outputDirectory) => {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCli(['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory], process.cwd());
  for (const platform of PLATFORMS) checkBundle(join(outputDirectory, '_expo/static/js', platform), platform);
});
