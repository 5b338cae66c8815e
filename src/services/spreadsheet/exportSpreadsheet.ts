// Loads papaparse, so the app imports this module only through `import()`.
import Papa from 'papaparse';

import {BATCH_ROW_COUNT} from '../../database/backup/historyTables';
import type {Page} from '../../database/paging';
import {
  listTransactionPage,
  searchTransactions,
} from '../../database/searchRepository';
import type {TransactionFilter} from '../../domain/search';
import type {Transaction} from '../../domain/transaction';
import {createExportFile, type ExportFile} from '../exportFiles';
import {appendText} from '../fileChunks';
import type {LedgerStorage} from '../LedgerStorage';
import {createProgressCounter, type ProgressListener} from '../progress';
import {SPREADSHEET_COLUMNS} from './spreadsheetColumns';

const SPREADSHEET_FILE_TYPE = {
  namePrefix: 'talakita-transactions',
  extension: 'csv',
  mimeType: 'text/csv',
};

// Without it, Excel decodes the file as Windows-1252 and shows "ñ" as "Ã±".
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

/** Writes the matches of `filter`, newest first, to a new CSV file. */
export function exportSpreadsheet(
  {database, fileSystem}: LedgerStorage,
  filter: TransactionFilter,
  onProgress?: ProgressListener,
): Promise<ExportFile> {
  return createExportFile(fileSystem, SPREADSHEET_FILE_TYPE, path =>
    database.runRead(async session => {
      const titles = SPREADSHEET_COLUMNS.map(column => column.title);
      await appendText(
        fileSystem,
        path,
        BYTE_ORDER_MARK + formatLines([titles]),
      );

      const {totals, ...firstPage} = await searchTransactions(session, filter);
      const addProgress = createProgressCounter(
        totals.transactionCount,
        onProgress,
      );
      let page: Page<Transaction> | null = firstPage;
      while (page && page.records.length > 0) {
        const rows = page.records.map(formatCells);
        await appendText(fileSystem, path, formatLines(rows));
        addProgress(rows.length);
        page =
          page.nextCursor &&
          (await listTransactionPage(
            session,
            filter,
            page.nextCursor,
            BATCH_ROW_COUNT,
          ));
      }
    }),
  );
}

function formatCells(transaction: Transaction): string[] {
  return SPREADSHEET_COLUMNS.map(column => column.formatCell(transaction));
}

function formatLines(rows: string[][]): string {
  return Papa.unparse(rows, {newline: LINE_BREAK}) + LINE_BREAK;
}
