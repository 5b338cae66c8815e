import {AppState, Platform, type AppStateStatus} from 'react-native';

import {openShareSheet} from './openShareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const shareMock = jest.requireMock('react-native-share');

const OPTIONS = {url: 'file:///cache/backup.json'};

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

function emitAppState(appState: AppStateStatus) {
  appStateListeners.forEach(listener => listener(appState));
}

function mockDelayedSuccess(delayMs: number) {
  shareMock.open.mockReturnValue(
    new Promise(resolve => setTimeout(() => resolve({success: true}), delayMs)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  appStateListeners.clear();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_eventType, listener) => {
      appStateListeners.add(listener);
      return {remove: () => appStateListeners.delete(listener)};
    });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it.each([
  {platform: 'ios', success: true, expected: 'shared'},
  {platform: 'ios', success: false, expected: 'cancelled'},
  {platform: 'android', success: true, expected: 'shared'},
  {platform: 'android', success: false, expected: 'unconfirmed'},
] as const)(
  'returns $expected on $platform when success is $success',
  async ({platform, success, expected}) => {
    jest.replaceProperty(Platform, 'OS', platform);
    shareMock.open.mockResolvedValue({success});

    await expect(openShareSheet(OPTIONS)).resolves.toBe(expected);
  },
);

it.each(['ios', 'android'] as const)(
  'rejects on %s when Share.open rejects',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    shareMock.open.mockRejectedValue(new Error('not_available'));

    await expect(openShareSheet(OPTIONS)).rejects.toThrow('not_available');
  },
);

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('returns unconfirmed after 500 ms in the foreground without a result', async () => {
    shareMock.open.mockReturnValue(new Promise(() => {}));

    const pendingResult = openShareSheet(OPTIONS);
    emitAppState('active');
    await jest.advanceTimersByTimeAsync(500);

    await expect(pendingResult).resolves.toBe('unconfirmed');
  });

  it('uses a result that arrives before the timeout', async () => {
    mockDelayedSuccess(499);

    const pendingResult = openShareSheet(OPTIONS);
    emitAppState('active');
    await jest.advanceTimersByTimeAsync(500);

    await expect(pendingResult).resolves.toBe('shared');
  });

  it('does not time out while the app is in the background', async () => {
    mockDelayedSuccess(60_000);

    const pendingResult = openShareSheet(OPTIONS);
    emitAppState('active');
    emitAppState('background');
    await jest.advanceTimersByTimeAsync(60_000);

    await expect(pendingResult).resolves.toBe('shared');
  });

  it('removes its AppState listener when it settles', async () => {
    shareMock.open.mockResolvedValue({success: false});

    await openShareSheet(OPTIONS);

    expect(appStateListeners.size).toBe(0);
  });
});
