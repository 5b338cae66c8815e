import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {getRelativePath} from '../project.mjs';
import {runHermesCompiler, runReactNativeCli} from './commands.mjs';

const DEVELOPMENT_DIRECTORIES = ['dev/', 'test/', 'bench/', 'e2e/'];
const BYTES_PER_MEBIBYTE = 1024 * 1024;
const MAX_BYTECODE_BYTE_COUNT = 5.5 * BYTES_PER_MEBIBYTE;

export function checkReleaseBundle(platform, outputDirectory) {
  const {bundlePath, sourceMapPath} = buildBundle(platform, outputDirectory);

  const developmentSources = findDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(`the bundle contains ${developmentSources.join(', ')}`);
  }

  const byteCount = statSync(compileBytecode(bundlePath)).size;
  const summary =
    `${formatMebibytes(byteCount)} of Hermes bytecode ` +
    `(limit ${formatMebibytes(MAX_BYTECODE_BYTE_COUNT)})`;
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(summary);
  }
  return summary;
}

/** Release builds do not minify, because Hermes compiles the bundle. */
function buildBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  ]);
  return {bundlePath, sourceMapPath};
}

function findDevelopmentSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(getRelativePath)
    .filter(sourcePath =>
      DEVELOPMENT_DIRECTORIES.some(directory =>
        sourcePath.startsWith(directory),
      ),
    );
}

/** Uses the flags of React Native's Gradle plugin. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runHermesCompiler([
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

function formatMebibytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEBIBYTE).toFixed(2)} MiB`;
}
