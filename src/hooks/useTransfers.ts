import {
  deleteTransfer,
  listTransferPage,
  saveTransfers,
} from '../database/transferRepository';
import {usePagedQuery, useRecordsMutation} from './databaseHooks';

export function useTransferPages() {
  return usePagedQuery(['transferPages'], listTransferPage);
}

export function useSaveTransfers() {
  return useRecordsMutation(saveTransfers, {rendersError: true});
}

export function useDeleteTransfer() {
  return useRecordsMutation(deleteTransfer, {rendersError: true});
}
