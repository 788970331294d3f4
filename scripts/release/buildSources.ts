import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { isEqual } from 'es-toolkit';
import { SetupError } from '../../server/command';

const BUILD_INSTRUCTION =
  'Run "npm run build" and "npm run bundle:native" first.';

function listFiles(directory: string, extension: string): string[] {
  if (!existsSync(directory))
    throw new SetupError(`${directory} is missing. ${BUILD_INSTRUCTION}`);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith(extension))
    .sort();
}

/** The source files in the source maps under `directory`, relative to the project root. */
export function listBuildSources(directory: string): string[] {
  const mapFiles = listFiles(directory, '.map');
  if (mapFiles.length === 0)
    throw new SetupError(
      `${directory} has no source map. ${BUILD_INSTRUCTION}`,
    );

  return mapFiles.flatMap(mapFile => {
    const mapPath = join(directory, mapFile);
    const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as {
      sources: string[];
    };
    return sources.map(source =>
      relative('.', resolve(dirname(mapPath), source)),
    );
  });
}

/**
 * The web build is public and has no source maps, so this repeats it with them.
 * Script names contain content hashes, which prove that the two builds are equal.
 */
export function listWebBuildSources(directory: string): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'gramsmith-'));
  try {
    execFileSync('npx', [
      'vite',
      'build',
      '--config=web/vite.config.mts',
      '--sourcemap=hidden',
      '--logLevel=error',
      `--outDir=${outputDirectory}`,
    ]);
    const expectedScripts = listFiles(join(outputDirectory, 'assets'), '.js');
    const actualScripts = listFiles(join(directory, 'assets'), '.js');
    if (!isEqual(actualScripts, expectedScripts))
      throw new SetupError(`${directory} is out of date. ${BUILD_INSTRUCTION}`);
    return listBuildSources(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
