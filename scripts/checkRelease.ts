import { runCommand, SetupError } from '../server/command';
import { listBuildSources, listWebBuildSources } from './release/buildSources';
import { getBundlePaths } from './release/nativeBundles';
import { findUnlinkedLibraries } from './release/nativeLinking';

const DEVELOPMENT_SOURCE = /^(?:dev|test)[\\/]/;

/** Returns a message for each file from dev/ or test/ that a release build contains. */
function findDevelopmentSources(): string[] {
  const sourcesByBuild = {
    android: listBuildSources(getBundlePaths('android').directory),
    ios: listBuildSources(getBundlePaths('ios').directory),
    server: listBuildSources('dist/server'),
    web: listWebBuildSources('dist/web'),
  };
  return Object.entries(sourcesByBuild).flatMap(([build, sources]) =>
    sources
      .filter(source => DEVELOPMENT_SOURCE.test(source))
      .map(source => `The ${build} build contains ${source}.`),
  );
}

runCommand(async () => {
  const failures = [...findUnlinkedLibraries(), ...findDevelopmentSources()];
  if (failures.length > 0) throw new SetupError(failures.join('\n'));
  console.log(
    'Every native library is linked, and no build contains a file from dev/ or test/.',
  );
});
