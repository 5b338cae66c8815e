import {createRecordId, getNextUpdatedAt} from './recordMetadata';

it('createRecordId returns a version 4 UUID', () => {
  expect(createRecordId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/,
  );
});

it.each([
  ['advanced', 9_000, 9_000],
  ['did not advance', 5_000, 5_001],
  ['moved back', 1_000, 5_001],
])('getNextUpdatedAt increases if the clock %s', (_change, nowMs, expected) => {
  expect(getNextUpdatedAt(5_000, nowMs)).toBe(expected);
});
