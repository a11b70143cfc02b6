import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { bundleWithEsbuild, bundleWithMetro } from '@/scripts/hermes/bundle';
import { runOnHermes, runOnNode } from '@/scripts/hermes/hermes';
import { readKindExamples } from '@/test/engine/support/kindExamples';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The manual's examples, and inputs that reach the tables and libraries which those examples do not load. */
const examples = [
  ...readKindExamples().map(({ kind, input }) => ({ name: kind, input })),
  { name: 'complete private key', input: privateKey.export({ type: 'pkcs8', format: 'pem' }) },
  { name: 'IPv4 country table', input: '8.8.8.8' },
  { name: 'IPv6 country table', input: '2001:638:838::1' },
  { name: 'MAC vendor table', input: '00:1B:63:84:45:E6' },
  { name: 'look-alike host', input: 'https://\u0430pple.com/login' },
  { name: 'UTF-16 text', input: Buffer.from('Get-Service -Name café', 'utf16le').toString('base64') },
  { name: 'Shift JIS text', input: '=?Shift_JIS?B?k/qWe4zq?=' },
  { name: 'deep JSON', input: `${'['.repeat(5000)}${']'.repeat(5000)}` },
];

const entryPath = join(__dirname, 'entry.ts');
const constants = { INPUTS: examples.map(({ input }) => input) };
const expectedLines = runOnNode(entryPath, constants).split('\n');

for (const [bundlerName, bundle] of Object.entries({ esbuild: bundleWithEsbuild, Metro: bundleWithMetro })) {
  describe(`the engine on Hermes, bundled by ${bundlerName}`, () => {
    let outputLines;

    before(() => {
      outputLines = runOnHermes(entryPath, constants, bundle).split('\n');
    });

    examples.forEach(({ name }, index) => {
      test(`gives the same cards as Node for ${name}`, () => {
        assert.deepEqual(JSON.parse(outputLines[index]), JSON.parse(expectedLines[index]));
      });
    });
  });
}
