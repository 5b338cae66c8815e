import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';

/** The globals that AppEnvironment.js defines. */
interface EnvironmentGlobals {
  sqlite3: Sqlite3Static;
  setProcessTimeZone(timeZone: string): void;
}

export const {sqlite3, setProcessTimeZone} =
  globalThis as unknown as EnvironmentGlobals;
