// Gradle reads the version and the fonts from their sources. The iOS project
// repeats the version and the font names, so they are compared here.
import {readdirSync} from 'node:fs';

import {
  readProjectFile,
  readProjectJson,
  resolveProjectPath,
} from '../project.mjs';

const XCODE_PROJECT_PATH = 'ios/Talakita.xcodeproj/project.pbxproj';
const INFO_PLIST_PATH = 'ios/Talakita/Info.plist';

export function checkIosVersion() {
  const expectedVersion = readProjectJson('package.json').version;
  const versions = Array.from(
    readProjectFile(XCODE_PROJECT_PATH).matchAll(/MARKETING_VERSION = (.+);/g),
    match => match[1],
  );
  if (
    versions.length === 0 ||
    versions.some(version => version !== expectedVersion)
  ) {
    throw new Error(
      `${XCODE_PROJECT_PATH} has MARKETING_VERSION [${versions.join(', ')}], ` +
        `expected ${expectedVersion} from package.json`,
    );
  }
  return expectedVersion;
}

export function checkIosFonts() {
  const xcodeProject = readProjectFile(XCODE_PROJECT_PATH);
  const infoPlist = readProjectFile(INFO_PLIST_PATH);
  const fontFileNames = readdirSync(
    resolveProjectPath('src/assets/fonts'),
  ).filter(fileName => fileName.endsWith('.ttf'));

  for (const fileName of fontFileNames) {
    if (!xcodeProject.includes(`/* ${fileName} in Resources */,`)) {
      throw new Error(`${fileName} is not a resource in ${XCODE_PROJECT_PATH}`);
    }
    if (!infoPlist.includes(`<string>${fileName}</string>`)) {
      throw new Error(`${fileName} is not in UIAppFonts in ${INFO_PLIST_PATH}`);
    }
  }
  return `${fontFileNames.length} fonts`;
}
