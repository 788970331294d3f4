import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Builds the shipped browser entry, or the dev one, into a temporary folder. */
export async function buildWebApp(entry: 'web' | 'dev') {
  const root = await mkdtemp(join(tmpdir(), 'gramsmith-'));
  await promisify(execFile)('npx', [
    'vite',
    'build',
    '-c',
    `${entry}/vite.config.mts`,
    '--outDir',
    root,
  ]);
  return { root, remove: () => rm(root, { recursive: true }) };
}
