import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const PROJECT_ROOT = resolve(__dirname, '../..');
const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES_PATH = join(
  PROJECT_ROOT,
  'node_modules/hermes-engine-cli',
  BINARY_DIRECTORIES[process.platform] ?? '',
  'hermes',
);
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Bundles `entryPath` with the export conditions that Metro uses for a phone. */
function bundleModule(entryPath: string, constants: Record<string, unknown>): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    absWorkingDir: PROJECT_ROOT,
    nodePaths: [join(PROJECT_ROOT, 'node_modules')],
    tsconfig: join(PROJECT_ROOT, 'tsconfig.json'),
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'main', 'module'],
    define: Object.fromEntries(
      Object.entries({ 'process.env.NODE_ENV': 'production', ...constants }).map(([name, value]) => [
        name,
        JSON.stringify(value),
      ]),
    ),
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Removes the syntax that Hermes 0.12 cannot run, such as classes, block scope and `\p{}` escapes. */
export function lowerSyntax(source: string): string {
  const result = transformSync(source, {
    cwd: PROJECT_ROOT,
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: true,
    sourceType: 'script',
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
    plugins: ['@babel/plugin-transform-unicode-property-regex'],
  });
  if (!result?.code) throw new Error('Babel produced no output for bundle.js');
  return result.code;
}

/** Compiles `source`, after the polyfills, to bytecode, and passes `useProgram` a function that runs it. */
export function withHermesProgram<Result>(
  source: string,
  useProgram: (runProgram: (flags?: string[]) => string) => Result,
): Result {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'legible-hermes-'));
  const sourcePath = join(outputDirectory, 'bundle.js');
  const bytecodePath = join(outputDirectory, 'bundle.hbc');
  try {
    const polyfills = bundleModule(join(__dirname, 'polyfills.ts'), {});
    writeFileSync(sourcePath, lowerSyntax(`${polyfills}\n${source}`));
    execFileSync(HERMES_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, sourcePath]);
    return useProgram((flags = []) =>
      execFileSync(HERMES_PATH, [...flags, bytecodePath], { encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES }),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Runs the module at `entryPath` on Hermes and returns its output. `constants` replace global identifiers. */
export function runOnHermes(entryPath: string, constants: Record<string, unknown> = {}): string {
  return withHermesProgram(bundleModule(entryPath, constants), (runProgram) => runProgram());
}
