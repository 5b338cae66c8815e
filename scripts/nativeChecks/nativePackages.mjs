import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {readProjectJson, resolveProjectPath} from '../project.mjs';
import {runReactNativeCli} from './commands.mjs';

export function checkAutolinking() {
  const {dependencies} = JSON.parse(runReactNativeCli(['config']));
  const manifests = readNativePackageManifests();

  for (const {name} of manifests) {
    for (const platform of ['android', 'ios']) {
      if (!dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked for ${platform}`);
      }
    }
  }
  return `${manifests.length} packages`;
}

export function checkCodegen(outputDirectory) {
  runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const specNames = readNativePackageManifests()
    .filter(manifest => manifest.codegenConfig)
    .map(manifest => manifest.codegenConfig.name);

  const missingHeaderPaths = specNames
    .flatMap(specName => [
      `android/app/build/generated/source/codegen/jni/${specName}.h`,
      `build/generated/ios/ReactCodegen/${specName}/${specName}.h`,
    ])
    .filter(headerPath => !existsSync(path.join(outputDirectory, headerPath)));
  if (missingHeaderPaths.length > 0) {
    throw new Error(`codegen did not write ${missingHeaderPaths.join(', ')}`);
  }
  return `${specNames.length} specs`;
}

/**
 * Returns the package.json of every production package that has a podspec.
 * Transitive packages are included, because autolinking omits them silently.
 */
function readNativePackageManifests() {
  const {packages} = readProjectJson('package-lock.json');
  return Object.keys(packages)
    .filter(directory => !packages[directory].dev && hasPodspec(directory))
    .map(directory => readProjectJson(`${directory}/package.json`))
    .filter(manifest => manifest.name !== 'react-native');
}

function hasPodspec(packageDirectory) {
  const absolutePath = resolveProjectPath(packageDirectory);
  // The lock file also lists optional packages that are not installed.
  return (
    existsSync(absolutePath) &&
    readdirSync(absolutePath).some(fileName => fileName.endsWith('.podspec'))
  );
}
