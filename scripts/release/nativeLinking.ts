import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PLATFORMS, type Platform } from './nativeBundles';

/** Excluded from iOS in react-native.config.js. */
const ANDROID_ONLY_LIBRARY = 'react-native-vision-camera-barcode-scanner';

interface InstalledPackage {
  name: string;
  path: string;
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const readJsonOutput = (command: string, args: string[]): unknown =>
  JSON.parse(
    execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity }),
  );

const isNativeLibrary = ({ name, path }: InstalledPackage) =>
  name !== 'react-native' &&
  (existsSync(join(path, 'android/build.gradle')) ||
    readdirSync(path).some(fileName => fileName.endsWith('.podspec')));

/**
 * Returns a message for each native library that autolinking omits. Transitive
 * dependencies are checked too, because autolinking reads package.json only.
 */
export function findUnlinkedLibraries(): string[] {
  const packages = readJsonOutput('npm', [
    'query',
    ':root .prod',
  ]) as InstalledPackage[];
  const { dependencies } = readJsonOutput('npx', [
    'react-native',
    'config',
  ]) as ReactNativeConfig;

  const messages: string[] = [];
  for (const { name } of packages.filter(isNativeLibrary)) {
    for (const platform of PLATFORMS) {
      if (platform === 'ios' && name === ANDROID_ONLY_LIBRARY) continue;
      if (!dependencies[name]?.platforms[platform])
        messages.push(`${name} is not linked on ${platform}.`);
    }
  }
  return messages;
}
