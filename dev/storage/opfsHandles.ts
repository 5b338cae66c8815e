export function splitPath(path: string): {directory: string; name: string} {
  const separatorIndex = path.lastIndexOf('/');
  return {
    directory: path.slice(0, separatorIndex),
    name: path.slice(separatorIndex + 1),
  };
}

export async function getDirectoryHandle(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let handle = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    handle = await handle.getDirectoryHandle(name, options);
  }
  return handle;
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const {directory, name} = splitPath(path);
  const directoryHandle = await getDirectoryHandle(directory);
  return directoryHandle.getFileHandle(name, options);
}

export function isDomException(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}
