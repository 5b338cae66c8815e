import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {closeAllDatabases} from '../standIns/inMemorySqlite';
import {installClock, resetClock} from './clock';
import {assertNoConsoleMessages, installConsoleGuard} from './consoleGuard';

installClock();
installConsoleGuard();

configure({asyncUtilTimeout: process.env.CI ? 60_000 : 30_000});

// Without `unref`, cache eviction timers delay Jest's exit by five minutes.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// Queries, lists and navigation update on real timers, also between two steps
// of a test, where no `act` scope is open. React would warn about each update.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

// Runs after Testing Library's own hook, which unmounts the rendered tree.
afterEach(() => {
  closeAllDatabases();
  resetClock();
  installConsoleGuard();
  assertNoConsoleMessages();
});
