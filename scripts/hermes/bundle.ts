import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { runExpoCli } from '@/scripts/expoCli';
import { withTemporaryDirectory } from '@/scripts/withTemporaryDirectory';

export const PROJECT_ROOT = resolve(__dirname, '../..');

/** Bundles `entryPath` quickly, with the export conditions that Metro uses for a phone. */
export function bundleWithEsbuild(entryPath: string): string {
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
    define: { 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Bundles `entryPath` as a release build for Android does. Metro resolves some packages differently from esbuild. */
export function bundleWithMetro(entryPath: string): string {
  return withTemporaryDirectory((outputDirectory) => {
    const outputPath = join(outputDirectory, 'bundle.js');
    const options = ['--platform', 'android', '--dev', 'false', '--minify', 'false'];
    runExpoCli(
      ['export:embed', '--entry-file', entryPath, '--bundle-output', outputPath, ...options],
      PROJECT_ROOT,
    );
    return readFileSync(outputPath, 'utf8');
  });
}
