import {format} from 'node:util';

// Logged in development builds when react-native-modal first opens.
const IGNORED_MESSAGE = /^InteractionManager has been deprecated/;
const STACK_FRAME_COUNT = 10;

const recordedMessages: string[] = [];

/**
 * Records `console.error` and `console.warn` calls, replacing any spy on them.
 * A test that expects a call uses `jest.spyOn(...).mockImplementation()`.
 */
export function installConsoleGuard(): void {
  console.error = recordMessage;
  console.warn = recordMessage;
}

/** Throws if a message was recorded since the previous call. */
export function assertNoConsoleMessages(): void {
  const messages = recordedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(
      ['Unexpected console.error or console.warn:', ...messages].join('\n\n'),
    );
  }
}

function recordMessage(...args: unknown[]): void {
  const message = format(...args);
  if (!IGNORED_MESSAGE.test(message)) {
    const {stack = ''} = new Error();
    const callerFrames = stack.split('\n').slice(2, 2 + STACK_FRAME_COUNT);
    recordedMessages.push([message, ...callerFrames].join('\n'));
  }
}
