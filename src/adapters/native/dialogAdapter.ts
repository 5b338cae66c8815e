import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

import type {DialogAdapter} from '../DeviceAdapters';
import {openShareSheet} from './openShareSheet';

const FILE_URL_PREFIX = 'file://';

// Constant, because the picked file's name can be null or contain a slash.
const LOCAL_COPY_FILE_NAME = 'picked-file';

// UIKit's raw value. react-native-share does not translate the
// 'copyToPasteBoard' name that its types list.
const IOS_COPY_ACTIVITY_TYPE = 'com.apple.UIKit.activity.CopyToPasteboard';

export const dialogAdapter: DialogAdapter = {
  async pickFile() {
    try {
      // A JSON filter would disable files received as application/octet-stream.
      const [document] = await pick({mode: 'import', type: types.allFiles});
      // Android can resolve an empty array, although the type excludes it.
      if (!document) {
        return {status: 'cancelled'};
      }
      return {
        status: 'picked',
        file: {
          uri: document.uri,
          name: document.name,
          mimeType: document.type,
          byteCount: document.size,
        },
      };
    } catch (error) {
      if (isCancellationError(error)) {
        return {status: 'cancelled'};
      }
      throw error;
    }
  },

  async copyPickedFile({uri}) {
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: LOCAL_COPY_FILE_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed for "${uri}": ${copy.copyError}`);
    }
    const path = convertFileUrlToPath(copy.localUri);
    // keepLocalCopy creates a new directory for each call.
    return {path, directory: getParentDirectory(path)};
  },

  async saveFile({path, mimeType}) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [convertPathToFileUrl(path)],
        fileName: getFileName(path),
        mimeType,
        copy: true,
      });
      if (result.error) {
        throw new Error(`saveDocuments failed for "${path}": ${result.error}`);
      }
      return 'saved';
    } catch (error) {
      if (isCancellationError(error)) {
        return 'cancelled';
      }
      throw error;
    }
  },

  shareFile({path, mimeType}) {
    return openShareSheet({
      url: convertPathToFileUrl(path),
      type: mimeType,
      // iOS reports Copy as a completed share, although it sends nothing.
      excludedActivityTypes: [IOS_COPY_ACTIVITY_TYPE],
    });
  },

  async shareText(text) {
    await openShareSheet({message: text});
  },
};

/**
 * IN_PROGRESS rejects the second call of a double tap. It counts as a
 * cancellation because the first call still receives the dialog's result.
 */
function isCancellationError(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED ||
      error.code === errorCodes.IN_PROGRESS)
  );
}

function convertPathToFileUrl(path: string): string {
  return FILE_URL_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

function convertFileUrlToPath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_URL_PREFIX.length));
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
