import {
  deleteTransfer,
  listTransferPage,
  saveTransfers,
} from '../database/transferRepository';
import {
  usePagedQuery,
  useRecordsMutation,
  useRecordsQuery,
} from './databaseHooks';

export function useTransferPages() {
  return usePagedQuery(['transferPages'], listTransferPage);
}

export function useHasTransfers() {
  return useRecordsQuery(['hasTransfers'], async session => {
    const {records} = await listTransferPage(session, null);
    return records.length > 0;
  });
}

export function useSaveTransfers() {
  return useRecordsMutation(saveTransfers, {rendersError: true});
}

export function useDeleteTransfer() {
  return useRecordsMutation(deleteTransfer, {rendersError: true});
}
