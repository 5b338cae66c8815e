import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import type {TestLedger} from '../support/testLedger';

type SqliteOwner = Pick<TestLedger, 'adapters'>;

/** Call it before rendering. Returns a function that emits a state change. */
export function mockAppState(): (state: AppStateStatus) => Promise<void> {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return state =>
    act(async () => [...listeners].forEach(listener => listener(state)));
}

/** Fails each statement that contains `sqlFragment`, until the result is called. */
export function failStatements(
  {adapters}: SqliteOwner,
  sqlFragment: string,
  message = 'disk I/O error',
): () => void {
  adapters.sqlite.setInterceptor(sql => {
    if (sql.includes(sqlFragment)) {
      throw new Error(message);
    }
  });
  return () => adapters.sqlite.setInterceptor(null);
}

/** Blocks each statement that contains `sqlFragment`, until the result is called. */
export function blockStatements(
  {adapters}: SqliteOwner,
  sqlFragment: string,
): () => void {
  let unblockStatements = () => {};
  const unblocked = new Promise<void>(resolve => {
    unblockStatements = resolve;
  });
  adapters.sqlite.setInterceptor(sql =>
    sql.includes(sqlFragment) ? unblocked : undefined,
  );
  return unblockStatements;
}
