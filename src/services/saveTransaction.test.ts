import {buildDraft} from '../../test/logging/draftBuilders';
import {buildTransaction} from '../../test/support/builders';
import {failStatements} from '../../test/support/databaseFaults';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {findDraft, replaceDraft} from '../database/draftRepository';
import type {Transaction} from '../domain/transaction';
import {type SaveRequest, saveTransaction} from './saveTransaction';

const draft = buildDraft();
let ledger: TestLedger;
let transaction: Transaction;

beforeEach(async () => {
  ledger = await createTestLedger();
  transaction = buildTransaction({
    walletId: ledger.gcash.id,
    referenceNo: 'X9',
  });
  await ledger.database.runWrite(session => replaceDraft(session, draft));
});

function runSave(overrides?: Partial<SaveRequest>) {
  return ledger.database.runWrite(session =>
    saveTransaction(session, {
      transaction,
      allowsDuplicate: false,
      ...overrides,
    }),
  );
}

describe('saveTransaction', () => {
  it('inserts a new transaction', async () => {
    const result = await runSave();

    expect(result).toEqual({status: 'saved'});
    expect(await ledger.listTransactions()).toEqual([transaction]);
  });

  it('updates the transaction that has the same id', async () => {
    await runSave();

    await runSave({transaction: {...transaction, notes: 'Suki'}});

    expect(await ledger.listTransactions()).toMatchObject([{notes: 'Suki'}]);
  });

  it.each([
    [true, 'VOIDED'],
    [false, 'ACTIVE'],
  ])(
    'with keepsStoredStatus %s updates a voided row to %s',
    async (keepsStoredStatus, status) => {
      await ledger.addTransactions({...transaction, status: 'VOIDED'});

      await runSave({keepsStoredStatus});

      expect(await ledger.listTransactions()).toMatchObject([{status}]);
    },
  );

  it('returns a duplicate and writes nothing', async () => {
    const [duplicate] = await ledger.addTransactions({referenceNo: 'X9'});

    const result = await runSave({deletesDraft: true});

    expect(result).toEqual({status: 'duplicate', duplicate});
    expect(await ledger.listTransactions()).toEqual([duplicate]);
    expect(await ledger.database.runRead(findDraft)).toEqual(draft);
  });

  it('inserts a duplicate if allowsDuplicate is true', async () => {
    await ledger.addTransactions({referenceNo: 'X9'});

    await runSave({allowsDuplicate: true});

    expect(await ledger.listTransactions()).toHaveLength(2);
  });

  it('deletes the draft if deletesDraft is true', async () => {
    await runSave({deletesDraft: true});

    expect(await ledger.database.runRead(findDraft)).toBeNull();
  });

  it('keeps the draft by default', async () => {
    await runSave();

    expect(await ledger.database.runRead(findDraft)).toEqual(draft);
  });

  it.each(['DELETE FROM transaction_draft', 'COMMIT'])(
    'keeps the draft and inserts nothing if %s fails',
    async failingSql => {
      failStatements(ledger, failingSql);

      const result = runSave({deletesDraft: true});

      await expect(result).rejects.toThrow('disk I/O error');
      expect(await ledger.listTransactions()).toEqual([]);
      expect(await ledger.database.runRead(findDraft)).toEqual(draft);
    },
  );
});
