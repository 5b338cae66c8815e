import {buildTransaction} from '../../test/support/builders';
import {findRowMatch} from './searchHighlight';
import type {Transaction} from './transaction';

function findMatch(fields: Partial<Transaction>, ...terms: string[]) {
  return findRowMatch(buildTransaction(fields), {terms, amountCentavos: null});
}

describe('findRowMatch', () => {
  it('highlights only the reference suffix if that contains the match', () => {
    expect(findMatch({referenceNo: 'XYZAB12'}, 'b1')).toEqual({
      isAmountMatch: false,
      referenceSuffix: {prefix: 'A', match: 'B1', suffix: '2'},
      field: null,
    });
  });

  it('highlights only the amount if no field matches', () => {
    const transaction = buildTransaction({amountCentavos: 150_000});

    expect(
      findRowMatch(transaction, {terms: ['1500'], amountCentavos: 150_000}),
    ).toEqual({isAmountMatch: true, referenceSuffix: null, field: null});
  });

  it.each([
    [
      'Reference',
      {referenceNo: '0000111222345'},
      '0111',
      ['000', '0 111', ' 222345'],
    ],
    ['Sender', {senderNo: '09171234567'}, '2345', ['0917 1', '23 45', '67']],
    [
      'Recipient',
      {recipientNo: '09171234567'},
      '0917',
      ['', '0917', ' 123 4567'],
    ],
    ['Customer', {customerName: 'Ana PEÑA'}, 'peña', ['Ana ', 'PEÑA', '']],
    ['Notes', {notes: 'Will pay\nlater'}, 'pay l', ['Will ', 'pay l', 'ater']],
  ])(
    'returns the matching %s as displayed',
    (label, fields, term, [prefix, match, suffix]) => {
      expect(findMatch(fields, term).field).toEqual({
        label,
        prefix,
        match,
        suffix,
      });
    },
  );

  it('highlights whichever term matches', () => {
    expect(
      findMatch({senderNo: '09171234567'}, '+63917', '0917').field?.match,
    ).toBe('0917');
  });

  it('does not ignore spaces in free text', () => {
    expect(
      findMatch({customerName: 'Juan Abad Santana'}, 'ana').field,
    ).toMatchObject({prefix: 'Juan Abad Sant', match: 'ana'});
  });

  it.each(['(', '[a]', '.*', '\\', '$5', '+', '?', '|', '^', '{1}'])(
    'matches %j literally',
    term => {
      expect(findMatch({notes: `a ${term} b`}, term).field).toMatchObject({
        prefix: 'a ',
        match: term,
        suffix: ' b',
      });
    },
  );

  it('truncates the prefix to 20 code points', () => {
    expect(
      findMatch({notes: `${'💰'.repeat(30)}utang`}, 'utang').field?.prefix,
    ).toBe(`…${'💰'.repeat(20)}`);
  });
});
