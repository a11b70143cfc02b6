import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI in `projectDirectory` without network access. Its output appears only if it fails. */
export function runExpoCli(commandArguments: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
