import {fileSystemAdapter} from './fileSystemAdapter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/files',
  appendFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const fsMock = jest.requireMock('@dr.pogodin/react-native-fs');

beforeEach(() => {
  jest.resetAllMocks();
});

it('cacheDirectory is the caches directory', () => {
  expect(fileSystemAdapter.cacheDirectory).toBe('/cache');
});

it('privateDirectory is the document directory', () => {
  expect(fileSystemAdapter.privateDirectory).toBe('/files');
});

it('createDirectory passes path to mkdir', async () => {
  await fileSystemAdapter.createDirectory('/cache/exports');

  expect(fsMock.mkdir).toHaveBeenCalledWith('/cache/exports');
});

describe('listDirectory', () => {
  it('returns the path of each entry', async () => {
    fsMock.exists.mockResolvedValue(true);
    fsMock.readdir.mockResolvedValue(['a.json', 'b.csv']);

    const paths = await fileSystemAdapter.listDirectory('/cache');

    expect(paths).toEqual(['/cache/a.json', '/cache/b.csv']);
  });

  it('returns an empty array when path does not exist', async () => {
    fsMock.exists.mockResolvedValue(false);
    fsMock.readdir.mockRejectedValue(new Error('ENOENT'));

    const paths = await fileSystemAdapter.listDirectory('/missing');

    expect(paths).toEqual([]);
  });
});

describe('deletePath', () => {
  it('unlinks an existing path', async () => {
    fsMock.exists.mockResolvedValue(true);

    await fileSystemAdapter.deletePath('/cache/a.json');

    expect(fsMock.unlink).toHaveBeenCalledWith('/cache/a.json');
  });

  it('does not unlink a missing path', async () => {
    fsMock.exists.mockResolvedValue(false);

    await fileSystemAdapter.deletePath('/missing');

    expect(fsMock.unlink).not.toHaveBeenCalled();
  });

  it('rejects when unlink fails', async () => {
    fsMock.exists.mockResolvedValue(true);
    fsMock.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(fileSystemAdapter.deletePath('/a')).rejects.toThrow('EACCES');
  });
});

it('getFileSize returns the size from stat', async () => {
  fsMock.stat.mockResolvedValue({size: 2048});

  await expect(fileSystemAdapter.getFileSize('/a')).resolves.toBe(2048);
});

describe('readChunk', () => {
  it('passes byteCount as the length and byteOffset as the position', async () => {
    await fileSystemAdapter.readChunk('/a', 100, 3);

    expect(fsMock.read).toHaveBeenCalledWith('/a', 3, 100, 'base64');
  });

  it('returns the base64 data unchanged', async () => {
    fsMock.read.mockResolvedValue('4oKx');

    await expect(fileSystemAdapter.readChunk('/a', 0, 3)).resolves.toBe('4oKx');
  });

  it('returns an empty string when byteCount is 0', async () => {
    fsMock.read.mockResolvedValue('4oKx');

    await expect(fileSystemAdapter.readChunk('/a', 0, 0)).resolves.toBe('');
  });
});

describe('appendChunk', () => {
  it('appends in base64 mode', async () => {
    await fileSystemAdapter.appendChunk('/a', '4oKx');

    expect(fsMock.appendFile).toHaveBeenCalledWith('/a', '4oKx', 'base64');
  });

  it('rejects when appendFile fails', async () => {
    fsMock.appendFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(fileSystemAdapter.appendChunk('/a', '4oKx')).rejects.toThrow(
      'ENOSPC',
    );
  });
});

it('getFreeByteCount returns the free space of internal storage', async () => {
  fsMock.getFSInfo.mockResolvedValue({freeSpace: 5000, freeSpaceEx: 9000});

  await expect(fileSystemAdapter.getFreeByteCount()).resolves.toBe(5000);
});
