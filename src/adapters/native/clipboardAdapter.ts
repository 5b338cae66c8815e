import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';

import type {ClipboardAdapter} from '../DeviceAdapters';

export const clipboardAdapter: ClipboardAdapter = {
  async readText() {
    const text = await Clipboard.getString();
    // On Android, the library returns "null" for a clip that has no text.
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },

  async writeText(text) {
    Clipboard.setString(text);
  },
};
