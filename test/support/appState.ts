import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
});

export function emitAppState(state: AppStateStatus): Promise<void> {
  return act(async () => [...listeners].forEach(listener => listener(state)));
}
