import {useSettings} from '../context/SettingsContext';
import {listAccountBalances} from '../database/balanceRepository';
import {type DatedAmounts, listCountedAccountIds} from '../domain/balance';
import {describeCountedAccounts} from '../domain/balanceText';
import {useRecordsQuery} from './databaseHooks';

export function useBalances() {
  return useRecordsQuery(['balances'], listAccountBalances);
}

/**
 * The returned function explains which balances stay the same when
 * `transaction` is changed to `edited`, if any.
 */
export function useCountedNote() {
  const {wallets} = useSettings();
  const {data: balances = []} = useBalances();
  return (transaction: DatedAmounts, edited = transaction): string | null => {
    const editedAccountIds = listCountedAccountIds(edited, balances);
    const accountIds = listCountedAccountIds(transaction, balances).filter(id =>
      editedAccountIds.includes(id),
    );
    return describeCountedAccounts(accountIds, wallets);
  };
}
