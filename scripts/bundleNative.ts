import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, statSync } from 'node:fs';
import { promisify } from 'node:util';
import { runCommand, SetupError } from '../server/command';
import {
  getBundlePaths,
  PLATFORMS,
  type Platform,
} from './release/nativeBundles';

/** Never resolves. Gradle and Xcode build their own bundles, and fail without API_URL. */
const PLACEHOLDER_API_URL = 'https://api.gramsmith.invalid';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runProcess = promisify(execFile);

async function buildBundle(platform: Platform): Promise<void> {
  const paths = getBundlePaths(platform);
  rmSync(paths.directory, { recursive: true, force: true });
  mkdirSync(paths.directory, { recursive: true });
  await runProcess(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // API_URL is inlined by Babel, but is not part of Metro's cache key.
    '--reset-cache',
    `--bundle-output=${paths.bundle}`,
    `--sourcemap-output=${paths.sourceMap}`,
    `--assets-dest=${paths.directory}`,
  ]);
}

async function compileBundle(platform: Platform): Promise<void> {
  const hermesc = HERMESC_BY_HOST[process.platform];
  if (!hermesc)
    throw new SetupError(`hermesc has no binary for ${process.platform}.`);

  const { bundle, bytecode } = getBundlePaths(platform);
  await runProcess(`node_modules/hermes-compiler/hermesc/${hermesc}`, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecode,
    bundle,
  ]);
  const megabytes = statSync(bytecode).size / 1e6;
  console.log(`${bytecode}: ${megabytes.toFixed(1)} MB`);
}

runCommand(async () => {
  if (existsSync('.env')) process.loadEnvFile('.env');
  if (!process.env.API_URL) {
    console.log(`API_URL is not set: bundling with ${PLACEHOLDER_API_URL}.`);
    process.env.API_URL = PLACEHOLDER_API_URL;
  }
  await Promise.all(
    PLATFORMS.map(async platform => {
      await buildBundle(platform);
      await compileBundle(platform);
    }),
  );
});
