// A byte string has one character, U+0000 to U+00FF, for each byte. Hermes has
// no TextDecoder, and the file library converts UTF-8 in JavaScript, so text is
// converted here by engine built-ins.
import type {FileSystemAdapter} from '../adapters/DeviceAdapters';
import {createProgressCounter, type ProgressListener} from './progress';

// Hermes implements both, but React Native's types do not declare them.
declare function atob(base64: string): string;
declare function btoa(byteString: string): string;

const CHUNK_BYTE_COUNT = 512 * 1024;

/** Returns the next byte string, or null at the end of the file. */
export type ChunkReader = () => Promise<string | null>;

export async function openChunkReader(
  fileSystem: FileSystemAdapter,
  path: string,
  onProgress?: ProgressListener,
): Promise<ChunkReader> {
  const fileByteCount = await fileSystem.getFileSize(path);
  const addProgress = createProgressCounter(fileByteCount, onProgress);
  let byteOffset = 0;
  return async () => {
    if (byteOffset >= fileByteCount) {
      return null;
    }
    const byteCount = Math.min(CHUNK_BYTE_COUNT, fileByteCount - byteOffset);
    const bytes = atob(await fileSystem.readChunk(path, byteOffset, byteCount));
    if (bytes === '') {
      throw new Error(`readChunk returned 0 bytes at byteOffset ${byteOffset}`);
    }
    byteOffset += bytes.length;
    addProgress(bytes.length);
    return bytes;
  };
}

/** Throws a URIError if `byteString` is not valid UTF-8. */
export function decodeUtf8(byteString: string): string {
  return decodeURIComponent(escape(byteString));
}

/** Appends `text` as UTF-8. */
export function appendText(
  fileSystem: FileSystemAdapter,
  path: string,
  text: string,
): Promise<void> {
  return fileSystem.appendChunk(path, btoa(unescape(encodeURIComponent(text))));
}
