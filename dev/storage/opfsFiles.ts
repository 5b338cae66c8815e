/** The operations of `FileSystemAdapter`, plus whole-file access for dialogs. */
import {
  getDirectoryHandle,
  getFileHandle,
  isDomException,
  splitPath,
} from './opfsHandles';

export async function createDirectory(path: string): Promise<void> {
  await getDirectoryHandle(path, {create: true});
}

export async function listDirectory(path: string): Promise<string[]> {
  const entryPaths: string[] = [];
  try {
    const directoryHandle = await getDirectoryHandle(path);
    for await (const name of directoryHandle.keys()) {
      entryPaths.push(`${path}/${name}`);
    }
  } catch (error) {
    rethrowUnlessNotFound(error);
  }
  return entryPaths;
}

export async function deletePath(path: string): Promise<void> {
  const {directory, name} = splitPath(path);
  try {
    const directoryHandle = await getDirectoryHandle(directory);
    await directoryHandle.removeEntry(name, {recursive: true});
  } catch (error) {
    rethrowUnlessNotFound(error);
  }
}

export async function getFileSize(path: string): Promise<number> {
  const file = await readFile(path);
  return file.size;
}

export async function readChunk(
  path: string,
  byteOffset: number,
  byteCount: number,
): Promise<string> {
  const file = await readFile(path);
  const chunk = file.slice(byteOffset, byteOffset + byteCount);
  const [, base64 = ''] = new FileReaderSync().readAsDataURL(chunk).split(',');
  return base64;
}

export async function appendChunk(path: string, base64: string): Promise<void> {
  const fileHandle = await getFileHandle(path, {create: true});
  const accessHandle = await fileHandle.createSyncAccessHandle();
  try {
    accessHandle.write(decodeBase64(base64), {at: accessHandle.getSize()});
  } finally {
    accessHandle.close();
  }
}

export async function getFreeByteCount(): Promise<number> {
  const {quota = 0, usage = 0} = await navigator.storage.estimate();
  return quota - usage;
}

export async function readFile(path: string): Promise<File> {
  const fileHandle = await getFileHandle(path);
  return fileHandle.getFile();
}

export async function writeFile(path: string, content: Blob): Promise<void> {
  const fileHandle = await getFileHandle(path, {create: true});
  await content.stream().pipeTo(await fileHandle.createWritable());
}

function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}

function rethrowUnlessNotFound(error: unknown): void {
  if (!isDomException(error, 'NotFoundError')) {
    throw error;
  }
}
