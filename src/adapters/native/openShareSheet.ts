import {AppState, Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';

import type {ShareFileResult} from '../DeviceAdapters';

/** Measured from the app's return to the foreground. */
const ANDROID_RESULT_TIMEOUT_MS = 500;

export async function openShareSheet(
  options: ShareOptions,
): Promise<ShareFileResult> {
  const pendingResult = Share.open({...options, failOnCancel: false});

  if (Platform.OS === 'ios') {
    const {success} = await pendingResult;
    return success ? 'shared' : 'cancelled';
  }

  // On Android, `success` means that the receiving app returned RESULT_OK. Many
  // apps return RESULT_CANCELED after sending, and for any other result code
  // the library never settles its promise.
  const timeout = createForegroundTimeout(ANDROID_RESULT_TIMEOUT_MS);
  try {
    const result = await Promise.race([pendingResult, timeout.promise]);
    return result?.success ? 'shared' : 'unconfirmed';
  } finally {
    timeout.cancel();
  }
}

/** `promise` resolves to null `timeoutMs` after the app next becomes active. */
function createForegroundTimeout(timeoutMs: number) {
  let subscription: ReturnType<typeof AppState.addEventListener>;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const promise = new Promise<null>(resolve => {
    subscription = AppState.addEventListener('change', appState => {
      clearTimeout(timer);
      if (appState === 'active') {
        timer = setTimeout(() => resolve(null), timeoutMs);
      }
    });
  });

  return {
    promise,
    cancel() {
      subscription.remove();
      clearTimeout(timer);
    },
  };
}
