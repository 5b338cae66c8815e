import Papa from 'papaparse';

import {
  ALL_TRANSACTIONS,
  type TransactionFilter,
} from '../../src/domain/search';
import type {Transaction} from '../../src/domain/transaction';
import {exportSpreadsheet} from '../../src/services/spreadsheet/exportSpreadsheet';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {getStorage} from './backupOperations';

async function exportText(
  ledger: TestLedger,
  filter: Partial<TransactionFilter> = {},
) {
  const {path} = await exportSpreadsheet(getStorage(ledger), {
    ...ALL_TRANSACTIONS,
    ...filter,
  });
  return ledger.adapters.fileSystem.readText(path);
}

function parseRows(text: string) {
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

it('writes a byte order mark, the titles and one CRLF line for each transaction', async () => {
  const ledger = await createTestLedger();
  await ledger.addTransactions({
    occurredAt: Date.parse('2026-02-28T23:30:05Z'),
    txType: 'CASH_OUT',
    amountCentavos: 123_450,
    feeHandling: 'DEDUCTED',
    providerChargeCentavos: 300,
    referenceNo: '0000111222345',
    senderNo: '09170000001',
    recipientNo: '09280000002',
    customerName: 'Peña, Niño',
    notes: 'Padala',
    settledAt: Date.parse('2026-03-02T08:00:00Z'),
  });

  const text = await exportText(ledger);

  expect(text).toBe(
    '\ufeffDate,Time,Wallet,Type,Status,Amount,Fee,Fee earned,Fee mode,Fee handling,' +
      'Provider charge,Reference number,Sender number,Recipient number,' +
      'Customer name,Date settled,Time settled,Notes\r\n' +
      '2026-03-01,07:30:05,GCash,Cash Out,Active,1234.50,15.00,15.00,Auto,Fee deducted,' +
      '3.00,#0000111222345,0917 000 0001,0928 000 0002,' +
      '"Peña, Niño",2026-03-02,16:00:00,Padala\r\n',
  );
});

it.each<[Partial<Transaction>, Record<string, string>]>([
  [{status: 'VOIDED'}, {Status: 'Voided', Fee: '15.00', 'Fee earned': '0.00'}],
  [{settledAt: null}, {Status: 'Unpaid', 'Date settled': ''}],
  [{settledAt: null, txType: 'CASH_OUT'}, {Status: 'Unclaimed'}],
  [
    {txType: 'BILLS', feeMode: 'MANUAL'},
    {Type: 'Bills Payment', 'Fee mode': 'Manual'},
  ],
  [{referenceNo: null}, {'Reference number': ''}],
  [{walletNameSnapshot: '=1+1'}, {Wallet: "'=1+1"}],
  [{customerName: '@nena'}, {'Customer name': "'@nena"}],
  [{notes: '=1+1\nsaid "ok", paid'}, {Notes: '\'=1+1\nsaid "ok", paid'}],
])('writes %j as %j', async (overrides, expectedCells) => {
  const ledger = await createTestLedger();
  await ledger.addTransactions(overrides);

  const rows = parseRows(await exportText(ledger));

  expect(rows).toMatchObject([expectedCells]);
});

it('writes only the matches of the filter', async () => {
  const ledger = await createTestLedger();
  await ledger.addTransactions(
    {notes: 'school 1', occurredAt: 1_000},
    {notes: 'school 2', occurredAt: 2_000},
    {notes: 'rent', occurredAt: 1_000},
  );

  const text = await exportText(ledger, {
    query: 'school',
    range: {startMs: 1_000, endMs: 2_000},
  });

  expect(parseRows(text)).toMatchObject([{Notes: 'school 1'}]);
});

it.each([0, 50, 1_050, 1_051])(
  'writes each of %i rows once, newest first',
  async rowCount => {
    const ledger = await createTestLedger();
    const notes = Array.from({length: rowCount}, (_, index) => `row ${index}`);
    await ledger.addTransactions(
      ...notes.map(note => ({notes: note, occurredAt: 1_000})),
    );

    const rows = parseRows(await exportText(ledger));

    expect(rows.map(row => row.Notes)).toEqual(notes.reverse());
  },
);
