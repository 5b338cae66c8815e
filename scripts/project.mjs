import {readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');

export function resolveProjectPath(relativePath) {
  return path.join(PROJECT_ROOT, relativePath);
}

/** Returns `absolutePath` relative to PROJECT_ROOT, with forward slashes. */
export function getRelativePath(absolutePath) {
  return path.relative(PROJECT_ROOT, absolutePath).replaceAll(path.sep, '/');
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function readProjectJson(relativePath) {
  return JSON.parse(readProjectFile(relativePath));
}
