import {useRef, useState} from 'react';

import {useShowSnackbar} from '../context/SnackbarProvider';

/**
 * Runs one async action at a time and ignores calls while it is running, so
 * two taps on Save write once. A rejection is returned as `error`.
 */
export function useExclusiveAction() {
  const showSnackbar = useShowSnackbar();
  // A ref, because a second tap can arrive before a state update renders.
  const isRunningRef = useRef(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(action: () => Promise<void>) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setError(null);
    try {
      await action();
    } catch (actionError) {
      // The confirmation of an earlier action would contradict the error.
      showSnackbar(null);
      setError(actionError);
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    runAction,
    error,
    clearError: () => setError(null),
    isRunning: () => isRunningRef.current,
  };
}
