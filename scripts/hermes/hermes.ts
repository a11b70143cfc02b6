import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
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
const OUTPUT_OPTIONS = { encoding: 'utf8', maxBuffer: 256 * 1024 * 1024 } as const;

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

/** Compiles `source`, after the polyfills, to bytecode. */
export function compileForHermes(source: string): Buffer {
  return withTemporaryDirectory((outputDirectory) => {
    const sourcePath = join(outputDirectory, 'bundle.js');
    const bytecodePath = join(outputDirectory, 'bundle.hbc');
    const polyfills = bundleWithEsbuild(join(__dirname, 'polyfills.ts'));
    writeFileSync(sourcePath, lowerSyntax(`${polyfills}\n${source}`));
    execFileSync(HERMES_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, sourcePath]);
    return readFileSync(bytecodePath);
  });
}

function withBytecodeFile<Result>(bytecode: Buffer, callback: (bytecodePath: string) => Result): Result {
  return withTemporaryDirectory((outputDirectory) => {
    const bytecodePath = join(outputDirectory, 'bundle.hbc');
    writeFileSync(bytecodePath, bytecode);
    return callback(bytecodePath);
  });
}

/**
 * Runs `bytecode` in a new process. Hermes has no arguments or standard input, so `input` is appended to the
 * bytecode, where the program reads it with `HermesInternal.getEpilogues`.
 */
export function measureBytecode(
  bytecode: Buffer,
  input: string,
): { output: string; peakMemoryBytes: number } {
  return withBytecodeFile(Buffer.concat([bytecode, Buffer.from(input)]), (bytecodePath) => {
    // A direct child would inherit the peak memory of this process, so a shell starts Hermes.
    const { status, stdout, stderr } = spawnSync(
      'sh',
      ['-c', '"$0" -gc-print-stats "$1"; exit $?', HERMES_PATH, bytecodePath],
      OUTPUT_OPTIONS,
    );
    if (status !== 0)
      throw new Error(`Hermes exited with status ${status}: ${stderr.split('Process stats', 1)[0]}`);
    return { output: stdout, peakMemoryBytes: Number(/"Peak RSS": (\d+)/.exec(stderr)?.[1]) };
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
  return withBytecodeFile(compileForHermes(declareGlobals(constants) + bundle(entryPath)), (bytecodePath) =>
    execFileSync(HERMES_PATH, [bytecodePath], OUTPUT_OPTIONS),
  );
}

/** Runs the same bundle as `runOnHermes` in a new Node process, for comparison. */
export function runOnNode(entryPath: string, constants: Record<string, unknown> = {}): string {
  const input = declareGlobals(constants) + bundleWithEsbuild(entryPath);
  return execFileSync(process.execPath, { input, ...OUTPUT_OPTIONS });
}
