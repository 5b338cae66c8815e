import {hasWalletRecords} from '../database/walletRepository';
import {
  addWallet,
  deleteUnusedWallet,
  moveWallet,
  updateWallet,
} from '../services/manageWallets';
import {useRecordsQuery, useSettingsMutation} from './databaseHooks';

export function useHasWalletRecords(walletId: string) {
  return useRecordsQuery(['hasWalletRecords', walletId], session =>
    hasWalletRecords(session, walletId),
  );
}

/** Adds a wallet, or renames the one that `walletId` identifies. */
export function useSaveWalletName(walletId: string | undefined) {
  return useSettingsMutation(
    (session, name: string) =>
      walletId === undefined
        ? addWallet(session, name)
        : updateWallet(session, {walletId, name}),
    {rendersError: true},
  );
}

export function useUpdateWallet() {
  return useSettingsMutation(updateWallet);
}

export function useMoveWallet() {
  return useSettingsMutation(moveWallet);
}

export function useDeleteWallet() {
  return useSettingsMutation(deleteUnusedWallet);
}
