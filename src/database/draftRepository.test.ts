import {buildDraft} from '../../test/logging/draftBuilders';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import type {TransactionDraft} from '../domain/transactionDraft';
import {findDraft, replaceDraft} from './draftRepository';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function writeDraft(draft: TransactionDraft) {
  return ledger.database.runWrite(session => replaceDraft(session, draft));
}

describe('replaceDraft', () => {
  it('replaces the stored draft with the text as typed', async () => {
    await writeDraft(buildDraft());
    const draft = buildDraft({
      amountText: '12.',
      manualFeeText: '',
      fieldTexts: {SENDER: '0917 1', NOTES: 'a\u0000b "Peña"'},
    });

    await writeDraft(draft);

    expect(await ledger.database.runRead(findDraft)).toEqual(draft);
  });

  it('deletes the stored draft if the new one is blank', async () => {
    await writeDraft(buildDraft());

    await writeDraft(buildDraft({amountText: ''}));

    expect(await ledger.database.runRead(findDraft)).toBeNull();
  });

  it('does not store a draft that is already a transaction', async () => {
    const [{id}] = await ledger.addTransactions({});

    await writeDraft(buildDraft({id}));

    expect(await ledger.database.runRead(findDraft)).toBeNull();
  });
});
