import {useCallback, useRef, useState} from 'react';

import {useShowSnackbar} from '../context/SnackbarProvider';

// A faster action shows no busy state, which would only flicker.
const BUSY_DELAY_MS = 300;

/**
 * Runs one async action at a time and ignores calls while it is running, so
 * two taps on Save write once. A rejection is returned as `error`.
 */
export function useExclusiveAction() {
  const showSnackbar = useShowSnackbar();
  // A ref, because a second tap can arrive before a state update renders.
  const isRunningRef = useRef(false);
  const [error, setError] = useState<unknown>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useCallback(() => isRunningRef.current, []);

  async function runAction(action: () => Promise<void>) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setError(null);
    const timeoutId = setTimeout(() => setIsBusy(true), BUSY_DELAY_MS);
    try {
      await action();
    } catch (actionError) {
      // The confirmation of an earlier action would contradict the error.
      showSnackbar(null);
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      clearTimeout(timeoutId);
      setIsBusy(false);
    }
  }

  return {
    runAction,
    error,
    clearError: () => setError(null),
    isRunning,
    /** True once the running action has taken `BUSY_DELAY_MS`. */
    isBusy,
  };
}
