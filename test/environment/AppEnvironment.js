const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

async function loadWasmModules() {
  const {default: initializeSqlite} = await import('@sqlite.org/sqlite-wasm');
  return {
    sqlite3: await initializeSqlite(),
    CanvasKit: await initializeCanvasKit(),
  };
}

// Shared by all test files of one worker process.
let wasmModulesPromise;

/**
 * Provides what Jest's sandbox cannot: native ES module imports for the
 * WebAssembly libraries, and access to the real `process.env.TZ`.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    wasmModulesPromise ??= loadWasmModules();
    Object.assign(this.global, await wasmModulesPromise);
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
