import {waitFor} from '@testing-library/react-native';
import {freezeClock, setClock, setTimeZone} from './clock';

it('the default time zone is UTC+8', () => {
  expect(new Date('2026-01-01T00:00:00Z').getHours()).toBe(8);
});

it('setTimeZone changes the local time of Date', () => {
  setTimeZone('America/New_York');

  expect(new Date('2026-01-01T00:00:00Z').getHours()).toBe(19);
});

it('freezeClock sets the current time', () => {
  freezeClock('2026-01-01T08:00:00+08:00');

  expect(new Date()).toEqual(new Date(1_767_225_600_000));
});

it('setClock advances from the given instant', async () => {
  setClock('2019-12-31T23:59:59.950+08:00');

  await waitFor(() => expect(new Date().getFullYear()).toBe(2020));
});
