import {type ParseResult, rejectValue} from './parseResult';
import {collapseWhitespace, foldCase, parseText} from './text';

export const MAX_WALLET_NAME_LENGTH = 30;

export interface Wallet {
  id: string;
  name: string;
  active: boolean;
  sortOrder: number;
  createdAt: number;
  updatedAt: number;
}

/** `otherWallets` excludes the wallet that is being renamed. */
export function parseWalletName(
  text: string,
  otherWallets: readonly Wallet[],
): ParseResult<string> {
  const result = parseText(collapseWhitespace(text), MAX_WALLET_NAME_LENGTH);
  if (!result.isValid) {
    return result;
  }
  if (result.value === '') {
    return rejectValue('Enter a wallet name');
  }
  const nameKey = foldCase(result.value);
  return otherWallets.some(wallet => foldCase(wallet.name) === nameKey)
    ? rejectValue('You already have a wallet with this name')
    : result;
}
