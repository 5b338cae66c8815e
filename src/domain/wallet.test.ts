import {buildWallet} from '../../test/support/builders';
import {parseWalletName} from './wallet';

describe('parseWalletName', () => {
  it.each([
    ['  GoTyme ', 'GoTyme'],
    ['Palawan \n Pay', 'Palawan Pay'],
    ['x'.repeat(30), 'x'.repeat(30)],
    ['💰'.repeat(30), '💰'.repeat(30)],
  ])('accepts %j as %j', (text, value) => {
    expect(parseWalletName(text, [])).toEqual({isValid: true, value});
  });

  it.each([
    ['', 'Enter a wallet name'],
    ['   ', 'Enter a wallet name'],
    ['x'.repeat(31), 'Use 30 characters or fewer'],
  ])('rejects %j with "%s"', (text, message) => {
    expect(parseWalletName(text, [])).toEqual({isValid: false, message});
  });

  it.each([
    [' gcash ', {name: 'GCash'}],
    ['PEÑA PAY', {name: 'Peña Pay'}],
    ['Pen\u0303a Pay', {name: 'Peña Pay'}],
    ['Maya', {name: 'Maya', active: false}],
  ])('rejects %j as a duplicate of %j', (text, overrides) => {
    expect(parseWalletName(text, [buildWallet(overrides)])).toEqual({
      isValid: false,
      message: 'You already have a wallet with this name',
    });
  });
});
