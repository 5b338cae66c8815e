import {collapseWhitespace, foldCase, formatCount, parseText} from './text';

describe('parseText', () => {
  it.each([
    ['trims the text', '  suki \n', 'suki'],
    ['removes control characters', 'su\u0000k\u001bi', 'suki'],
    ['keeps inner line feeds', 'a\nb', 'a\nb'],
    ['composes combining marks before it counts', 'Pen\u0303a', 'Peña'],
    ['counts a surrogate pair as one character', '😀😀😀😀', '😀😀😀😀'],
  ])('%s', (_title, text, value) => {
    expect(parseText(text, 4)).toEqual({isValid: true, value});
  });

  it('rejects text longer than maxLength', () => {
    expect(parseText('abcde', 4)).toEqual({
      isValid: false,
      message: 'Use 4 characters or fewer',
    });
  });
});

it.each([
  ['a precomposed', 'PEÑA'],
  ['a decomposed', 'PEN\u0303A'],
])('foldCase folds %s Ñ', (_form, text) => {
  expect(foldCase(text)).toBe('peña');
});

it('collapseWhitespace leaves single inner spaces only', () => {
  expect(collapseWhitespace(' Ana \n\t Cruz ')).toBe('Ana Cruz');
});

it.each([
  [0, '0 transactions'],
  [1, '1 transaction'],
  [1_200, '1,200 transactions'],
])('formatCount formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'transaction')).toBe(expected);
});

it('formatCount uses an irregular pluralNoun', () => {
  expect(formatCount(2, 'match', 'matches')).toBe('2 matches');
});
