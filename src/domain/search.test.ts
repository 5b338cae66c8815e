import {buildTransaction} from '../../test/support/builders';
import {buildSearchText, parseSearchQuery} from './search';

describe('buildSearchText', () => {
  it('returns one case-folded line for each field that has a value', () => {
    const transaction = buildTransaction({
      referenceNo: 'AB123',
      recipientNo: '09171234567',
      customerName: 'PEÑA',
      notes: 'Paid\n  later',
    });

    expect(buildSearchText(transaction)).toBe(
      'ab123\n09171234567\npeña\npaid later',
    );
  });
});

describe('parseSearchQuery', () => {
  it.each(['', ' \n ', '\u0000'])('returns null for %j', query => {
    expect(parseSearchQuery(query)).toBeNull();
  });

  it.each([
    [' AB123 ', ['ab123']],
    ['0000 111', ['0000 111', '0000111']],
    ['#2345', ['#2345', '2345']],
    ['+63917', ['+63917', '0917']],
    ['(0917) 123-4567', ['(0917) 123-4567', '09171234567']],
    ['639', ['639']],
    ['639171234567', ['639171234567', '09171234567']],
    ['-', ['-']],
    ['PEÑA\nCruz', ['peña cruz']],
  ])('expands %j to the terms %j', (query, expected) => {
    expect(parseSearchQuery(query)?.terms).toEqual(expected);
  });

  it.each([
    ['1500', 150_000],
    ['₱1,500.00', 150_000],
    ['1024.10', 102_410],
    ['0', null],
    ['09171234567', null],
    ['0917', null],
    ['0.50', 50],
    ['ab123', null],
  ])('reads %j as the amount %p', (query, expected) => {
    expect(parseSearchQuery(query)?.amountCentavos).toBe(expected);
  });
});
