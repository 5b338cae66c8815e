import type {DeviceAdapters} from '../../src/adapters/DeviceAdapters';
import type {PreviewStorage} from '../storage/openStorage';
import {createBrowserDialogs} from './browserDialogs';
import {createBrowserFileSystem} from './browserFileSystem';
import {createBrowserSqlite} from './browserSqlite';
import {BrowserTimePicker} from './BrowserTimePicker';

export function createBrowserAdapters(storage: PreviewStorage): DeviceAdapters {
  return {
    sqlite: createBrowserSqlite(storage),
    fileSystem: createBrowserFileSystem(storage),
    dialogs: createBrowserDialogs(storage),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    TimePicker: BrowserTimePicker,
    overrideColorScheme(colorScheme) {
      document.body.style.colorScheme = colorScheme ?? 'light dark';
    },
  };
}
