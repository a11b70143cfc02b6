import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import { withTemporaryDirectory } from '@/scripts/withTemporaryDirectory';
import { bundleWithEsbuild, PROJECT_ROOT } from './bundle';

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

/** Removes the syntax that Hermes 0.12 cannot run, such as classes, block scope and `\p{}` escapes. */
function lowerSyntax(source: string): string {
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

/** Compiles `source`, after the polyfills, to bytecode, and passes `callback` a function that runs it. */
export function withHermesProgram<Result>(
  source: string,
  callback: (runProgram: (flags?: string[]) => string) => Result,
): Result {
  return withTemporaryDirectory((outputDirectory) => {
    const sourcePath = join(outputDirectory, 'bundle.js');
    const bytecodePath = join(outputDirectory, 'bundle.hbc');
    const polyfills = bundleWithEsbuild(join(__dirname, 'polyfills.ts'));
    writeFileSync(sourcePath, lowerSyntax(`${polyfills}\n${source}`));
    execFileSync(HERMES_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, sourcePath]);
    return callback((flags = []) =>
      execFileSync(HERMES_PATH, [...flags, bytecodePath], { encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES }),
    );
  });
}

function declareGlobals(constants: Record<string, unknown>): string {
  return `Object.assign(globalThis, ${JSON.stringify(constants)});\n`;
}

/** Runs the module at `entryPath` on Hermes and returns its output. Each of `constants` becomes a global. */
export function runOnHermes(
  entryPath: string,
  constants: Record<string, unknown> = {},
  bundle = bundleWithEsbuild,
): string {
  return withHermesProgram(declareGlobals(constants) + bundle(entryPath), (runProgram) => runProgram());
}

/** Runs the same bundle as `runOnHermes` in a new Node process, for comparison. */
export function runOnNode(entryPath: string, constants: Record<string, unknown> = {}): string {
  const input = declareGlobals(constants) + bundleWithEsbuild(entryPath);
  return execFileSync(process.execPath, { input, encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES });
}
