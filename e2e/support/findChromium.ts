import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(delimiter).map(directory => join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH contains none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
