import type {OutgoingFile, PickedFile} from '../DeviceAdapters';
import {dialogAdapter} from './dialogAdapter';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: (error: object) => 'code' in error,
  types: {allFiles: '*/*'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const pickerMock = jest.requireMock('@react-native-documents/picker');
const shareMock = jest.requireMock('react-native-share');

const CANCELLATION_CODES = ['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'];

const PICKED_FILE: PickedFile = {
  uri: 'content://downloads/7',
  name: 'backup.json',
  mimeType: 'application/json',
  byteCount: 2048,
};

const OUTGOING_FILE: OutgoingFile = {
  path: '/cache/exports/backup #1.json',
  mimeType: 'application/json',
};

function buildNativeError(code: string) {
  return Object.assign(new Error(code), {code});
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('pickFile', () => {
  it('requests every file type in import mode', async () => {
    pickerMock.pick.mockResolvedValue([]);

    await dialogAdapter.pickFile();

    expect(pickerMock.pick).toHaveBeenCalledWith({mode: 'import', type: '*/*'});
  });

  it('returns the metadata of the picked file', async () => {
    pickerMock.pick.mockResolvedValue([
      {
        uri: 'content://downloads/7',
        name: 'backup.json',
        type: 'application/json',
        size: 2048,
      },
    ]);

    const result = await dialogAdapter.pickFile();

    expect(result).toEqual({status: 'picked', file: PICKED_FILE});
  });

  it('returns null for metadata that the provider omits', async () => {
    pickerMock.pick.mockResolvedValue([
      {uri: 'content://drive/7', name: null, type: null, size: null},
    ]);

    const result = await dialogAdapter.pickFile();

    expect(result).toMatchObject({
      file: {name: null, mimeType: null, byteCount: null},
    });
  });

  it('returns cancelled for an empty array', async () => {
    pickerMock.pick.mockResolvedValue([]);

    const result = await dialogAdapter.pickFile();

    expect(result).toEqual({status: 'cancelled'});
  });

  it.each(CANCELLATION_CODES)('returns cancelled for %s', async code => {
    pickerMock.pick.mockRejectedValue(buildNativeError(code));

    const result = await dialogAdapter.pickFile();

    expect(result).toEqual({status: 'cancelled'});
  });

  it('rejects with any other error', async () => {
    pickerMock.pick.mockRejectedValue(buildNativeError('NULL_PRESENTER'));

    await expect(dialogAdapter.pickFile()).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('copyPickedFile', () => {
  function mockCopySuccess(localUri: string) {
    pickerMock.keepLocalCopy.mockResolvedValue([{status: 'success', localUri}]);
  }

  it('copies to the cache directory under a constant name', async () => {
    mockCopySuccess('file:///cache/1f/picked-file');

    await dialogAdapter.copyPickedFile({...PICKED_FILE, name: '03/15.json'});

    expect(pickerMock.keepLocalCopy).toHaveBeenCalledWith({
      files: [{uri: 'content://downloads/7', fileName: 'picked-file'}],
      destination: 'cachesDirectory',
    });
  });

  it('returns localUri as a percent-decoded path', async () => {
    mockCopySuccess('file:///app%20data/1f/picked-file');

    const {path} = await dialogAdapter.copyPickedFile(PICKED_FILE);

    expect(path).toBe('/app data/1f/picked-file');
  });

  it('returns the directory that contains the copy', async () => {
    mockCopySuccess('file:///cache/1f/picked-file');

    const {directory} = await dialogAdapter.copyPickedFile(PICKED_FILE);

    expect(directory).toBe('/cache/1f');
  });

  it('rejects when keepLocalCopy resolves with status "error"', async () => {
    pickerMock.keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'No data was copied'},
    ]);

    await expect(dialogAdapter.copyPickedFile(PICKED_FILE)).rejects.toThrow(
      'keepLocalCopy failed for "content://downloads/7": No data was copied',
    );
  });
});

describe('saveFile', () => {
  it('requests a copy of the file at its percent-encoded URL', async () => {
    pickerMock.saveDocuments.mockResolvedValue([{error: null}]);

    await dialogAdapter.saveFile(OUTGOING_FILE);

    expect(pickerMock.saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/exports/backup%20%231.json'],
      fileName: 'backup #1.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  it('returns saved when the result has no error', async () => {
    pickerMock.saveDocuments.mockResolvedValue([{error: null}]);

    const result = await dialogAdapter.saveFile(OUTGOING_FILE);

    expect(result).toBe('saved');
  });

  it.each(CANCELLATION_CODES)('returns cancelled for %s', async code => {
    pickerMock.saveDocuments.mockRejectedValue(buildNativeError(code));

    const result = await dialogAdapter.saveFile(OUTGOING_FILE);

    expect(result).toBe('cancelled');
  });

  it('rejects when saveDocuments resolves with an error', async () => {
    pickerMock.saveDocuments.mockResolvedValue([{error: 'No output stream'}]);

    await expect(dialogAdapter.saveFile(OUTGOING_FILE)).rejects.toThrow(
      'saveDocuments failed for "/cache/exports/backup #1.json": No output stream',
    );
  });

  it('rejects with any other error', async () => {
    pickerMock.saveDocuments.mockRejectedValue(buildNativeError('ENOSPC'));

    await expect(dialogAdapter.saveFile(OUTGOING_FILE)).rejects.toThrow(
      'ENOSPC',
    );
  });
});

describe('shareFile', () => {
  beforeEach(() => {
    shareMock.open.mockResolvedValue({success: true});
  });

  it('shares the file URL and type without a message', async () => {
    await dialogAdapter.shareFile(OUTGOING_FILE);

    expect(shareMock.open).toHaveBeenCalledWith({
      url: 'file:///cache/exports/backup%20%231.json',
      type: 'application/json',
      failOnCancel: false,
      excludedActivityTypes: expect.any(Array),
    });
  });

  it('excludes the iOS copy activity', async () => {
    await dialogAdapter.shareFile(OUTGOING_FILE);

    expect(shareMock.open).toHaveBeenCalledWith(
      expect.objectContaining({
        excludedActivityTypes: ['com.apple.UIKit.activity.CopyToPasteboard'],
      }),
    );
  });

  it('returns the result of the share sheet', async () => {
    const result = await dialogAdapter.shareFile(OUTGOING_FILE);

    expect(result).toBe('shared');
  });
});

it('shareText shares text as the message', async () => {
  shareMock.open.mockResolvedValue({success: true});

  await dialogAdapter.shareText('Cash In ₱500.00');

  expect(shareMock.open).toHaveBeenCalledWith({
    message: 'Cash In ₱500.00',
    failOnCancel: false,
  });
});
