import {useSettings} from '../context/SettingsContext';
import {listAccountBalances} from '../database/balanceRepository';
import {listCountedAccountIds} from '../domain/balance';
import {describeCountedAccounts} from '../domain/balanceText';
import type {Transaction} from '../domain/transaction';
import {useRecordsQuery} from './databaseHooks';

export function useBalances() {
  return useRecordsQuery(['balances'], listAccountBalances);
}

/** The returned function explains which balances an edit cannot move, if any. */
export function useCountedNote(): (transaction: Transaction) => string | null {
  const {wallets} = useSettings();
  const {data: balances = []} = useBalances();
  return transaction =>
    describeCountedAccounts(
      listCountedAccountIds(transaction, balances),
      wallets,
    );
}
