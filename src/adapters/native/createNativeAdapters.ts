import {Appearance} from 'react-native';

import type {DeviceAdapters} from '../DeviceAdapters';
import {clipboardAdapter} from './clipboardAdapter';
import {dialogAdapter} from './dialogAdapter';
import {fileSystemAdapter} from './fileSystemAdapter';
import {NativeTimePicker} from './NativeTimePicker';
import {createSqliteAdapter} from './sqliteAdapter';

export function createNativeAdapters(): DeviceAdapters {
  return {
    sqlite: createSqliteAdapter(),
    fileSystem: fileSystemAdapter,
    dialogs: dialogAdapter,
    clipboard: clipboardAdapter,
    TimePicker: NativeTimePicker,
    overrideColorScheme: colorScheme =>
      Appearance.setColorScheme(colorScheme ?? 'unspecified'),
  };
}
