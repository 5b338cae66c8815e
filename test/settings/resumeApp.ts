import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** Emits the `AppState` change of an app that returns to the foreground. */
export function resumeApp(): void {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    for (const [, listener] of calls.filter(([type]) => type === 'change')) {
      listener('active');
    }
  });
}
