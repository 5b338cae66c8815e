import type {
  DialogAdapter,
  OutgoingFile,
} from '../../src/adapters/DeviceAdapters';
import type {PreviewStorage} from '../storage/openStorage';
import {splitPath} from '../storage/opfsHandles';
import {CACHE_DIRECTORY} from '../storage/storagePaths';
import {showShareSheet} from './showShareSheet';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Picking a file is an upload. Saving or sharing one is a download. */
export function createBrowserDialogs(storage: PreviewStorage): DialogAdapter {
  const pickedFilesByUri = new Map<string, File>();

  async function downloadFile({path, mimeType}: OutgoingFile): Promise<void> {
    const file = await storage.readFile(path);
    // A copy, because the app may delete `path` before the download completes.
    const content = new Blob([await file.arrayBuffer()], {type: mimeType});
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = splitPath(path).name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  }

  return {
    async pickFile() {
      const file = await openFileChooser();
      if (!file) {
        return {status: 'cancelled'};
      }
      const uri = `upload:${crypto.randomUUID()}`;
      pickedFilesByUri.set(uri, file);
      return {
        status: 'picked',
        file: {
          uri,
          name: file.name,
          mimeType: file.type || null,
          byteCount: file.size,
        },
      };
    },

    async copyPickedFile({uri}) {
      const file = pickedFilesByUri.get(uri);
      if (!file) {
        throw new Error(`uri "${uri}" matches no picked file`);
      }
      const directory = `${CACHE_DIRECTORY}/${crypto.randomUUID()}`;
      const path = `${directory}/${file.name}`;
      await storage.createDirectory(directory);
      await storage.writeFile(path, file);
      return {path, directory};
    },

    async saveFile(file) {
      await downloadFile(file);
      return 'saved';
    },

    async shareFile(file) {
      await downloadFile(file);
      // As on Android, the app cannot tell whether the file was sent.
      return 'unconfirmed';
    },

    shareText: showShareSheet,
  };
}

/** Resolves to `undefined` if the user cancels. */
function openFileChooser(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}
