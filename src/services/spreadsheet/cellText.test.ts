import {formatTextCell} from './cellText';

it.each([
  '=1+1',
  '=1+1\nsecond line',
  '+63 917',
  '-500 utang',
  '@tita',
  '＝1+1',
  '\t=1+1',
  '0917',
  '1,500.00',
  '7-11',
  '1/2',
  'Jan 5',
  '5 September 2026',
  '3:30 PM',
  '1E5',
  '(500)',
  '50%',
  '₱500',
  'PHP 500',
  'TRUE',
  '#N/A',
  "'Nay",
])('formatTextCell marks %j as text', text => {
  expect(formatTextCell(text)).toBe(`'${text}`);
});

it.each([
  'GCash',
  'Peña',
  'May',
  'April Joy',
  '2 sacks of rice',
  'Maya 2',
  'a=1+1',
  'Paid\n=1+1',
  '#12 Rizal St',
])('formatTextCell leaves %j unchanged', text => {
  expect(formatTextCell(text)).toBe(text);
});
