import {useShowSnackbar} from '../context/SnackbarProvider';
import {searchTransactions} from '../database/searchRepository';
import type {TransactionFilter} from '../domain/search';
import {useRecordsQuery} from './databaseHooks';
import {type FileExport, useFileExport} from './useFileExport';

export function useSpreadsheetTotals(filter: TransactionFilter) {
  return useRecordsQuery(
    ['spreadsheetTotals', filter],
    async session => (await searchTransactions(session, filter)).totals,
  );
}

export function useSpreadsheetExport(filter: TransactionFilter): FileExport {
  const showSnackbar = useShowSnackbar();
  return useFileExport(
    async (storage, onProgress) => {
      const {exportSpreadsheet} =
        await import('../services/spreadsheet/exportSpreadsheet');
      return exportSpreadsheet(storage, filter, onProgress);
    },
    result => {
      if (result === 'saved') {
        showSnackbar({text: 'Spreadsheet saved'});
      } else if (result === 'shared') {
        showSnackbar({text: 'Spreadsheet sent'});
      }
    },
  );
}
