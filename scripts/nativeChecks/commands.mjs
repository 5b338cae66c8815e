import {spawnSync} from 'node:child_process';

import {PROJECT_ROOT, resolveProjectPath} from '../project.mjs';

const HERMESC_PATHS_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export function runReactNativeCli(args) {
  const cliPath = resolveProjectPath('node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}

export function runHermesCompiler(args) {
  const compilerPath = resolveProjectPath(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS_BY_HOST[process.platform]}`,
  );
  return runCommand(compilerPath, args);
}

/** Returns stdout. Throws with all output if the exit code is not 0. */
function runCommand(executablePath, args) {
  const {error, status, signal, stdout, stderr} = spawnSync(
    executablePath,
    args,
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    },
  );
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const commandLine = [executablePath, ...args].join(' ');
    throw new Error(
      `${commandLine} exited with ${status ?? signal}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}
