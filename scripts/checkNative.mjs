// Runs the parts of a release build that need neither the Android SDK nor Xcode.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {checkIosFonts, checkIosVersion} from './nativeChecks/iosProject.mjs';
import {checkLazyImports} from './nativeChecks/lazyImports.mjs';
import {
  checkAutolinking,
  checkCodegen,
} from './nativeChecks/nativePackages.mjs';
import {checkReleaseBundle} from './nativeChecks/releaseBundle.mjs';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'talakita-native-'));

// Each check returns a one-line summary or throws.
const checksByName = {
  'iOS version': checkIosVersion,
  'iOS fonts': checkIosFonts,
  Autolinking: checkAutolinking,
  Codegen: () => checkCodegen(outputDirectory),
  'Android bundle': () => checkReleaseBundle('android', outputDirectory),
  'Android lazy imports': () => checkLazyImports('android'),
  'iOS bundle': () => checkReleaseBundle('ios', outputDirectory),
  'iOS lazy imports': () => checkLazyImports('ios'),
};

for (const [checkName, runCheck] of Object.entries(checksByName)) {
  try {
    console.log(`PASS ${checkName}: ${await runCheck()}`);
  } catch (error) {
    console.error(`FAIL ${checkName}: ${error.message}`);
    process.exitCode = 1;
  }
}

rmSync(outputDirectory, {recursive: true});
