import type {ClipboardAdapter} from '../../src/adapters/DeviceAdapters';

export interface MockClipboard extends jest.Mocked<ClipboardAdapter> {
  /** The current content. A test can read or assign it. */
  text: string;
}

export function createMockClipboard(): MockClipboard {
  const clipboard: MockClipboard = {
    text: '',
    readText: jest.fn(async () => clipboard.text),
    writeText: jest.fn(async text => {
      clipboard.text = text;
    }),
  };
  return clipboard;
}
