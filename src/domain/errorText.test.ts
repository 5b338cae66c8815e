import {describeError} from './errorText';

describe('describeError', () => {
  it.each([
    'database or disk is full',
    'write failed: ENOSPC',
    'No space left on device',
    'The volume is out of space.',
    'There isn’t enough space.',
  ])('reports full storage for "%s"', message => {
    expect(describeError(new Error(message))).toBe(
      'Your phone’s storage is full. Free some space, then try again.',
    );
  });

  it.each([
    ['an Error', new Error('disk I/O error')],
    ['a string', 'disk I/O error'],
  ])('quotes any other message of %s', (_type, error) => {
    expect(describeError(error)).toBe('Your phone reported: disk I/O error');
  });
});
