import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Calls `callback` with a new empty directory and removes that directory afterwards. */
export function withTemporaryDirectory<Result>(callback: (directory: string) => Result): Result {
  const directory = mkdtempSync(join(tmpdir(), 'legible-'));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
