import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';

import {clipboardAdapter} from './clipboardAdapter';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  {platform: 'android', clipText: '0917 123 4567', expected: '0917 123 4567'},
  {platform: 'android', clipText: 'null', expected: ''},
  {platform: 'ios', clipText: 'null', expected: 'null'},
  {platform: 'ios', clipText: '', expected: ''},
] as const)(
  'readText returns "$expected" for "$clipText" on $platform',
  async ({platform, clipText, expected}) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(Clipboard.getString).mockResolvedValue(clipText);

    await expect(clipboardAdapter.readText()).resolves.toBe(expected);
  },
);

it('writeText passes text to setString', async () => {
  await clipboardAdapter.writeText('1234567890123');

  expect(Clipboard.setString).toHaveBeenCalledWith('1234567890123');
});
