import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Removes the directory once `operation` has settled. */
export async function withTemporaryDirectory(
  operation: (directory: string) => void | Promise<void>,
): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'clotline-'));
  try {
    await operation(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
