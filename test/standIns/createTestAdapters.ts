import type {DeviceAdapters} from '../../src/adapters/DeviceAdapters';
import {sqlite3} from '../environment/environmentGlobals';
import {
  createInMemoryFileSystem,
  type InMemoryFileSystem,
} from './inMemoryFileSystem';
import {createInMemorySqlite} from './inMemorySqlite';
import {createMockClipboard, type MockClipboard} from './mockClipboard';
import {createMockDialogs, type MockDialogs} from './mockDialogs';
import {TestTimePicker} from './TestTimePicker';

export interface TestAdapters extends DeviceAdapters {
  fileSystem: InMemoryFileSystem;
  dialogs: MockDialogs;
  clipboard: MockClipboard;
}

/** Returns an empty device. Its databases are discarded after each test. */
export function createTestAdapters(): TestAdapters {
  const fileSystem = createInMemoryFileSystem();
  return {
    sqlite: createInMemorySqlite(sqlite3),
    fileSystem,
    dialogs: createMockDialogs(fileSystem),
    clipboard: createMockClipboard(),
    TimePicker: TestTimePicker,
    overrideColorScheme: jest.fn(),
  };
}
