import {
  buildDraft,
  buildDraftContext,
  type DraftOverrides,
  GCASH_ID,
  INACTIVE_WALLET_ID,
  MAYA_ID,
} from '../../test/logging/draftBuilders';
import {buildTransaction} from '../../test/support/builders';
import {
  changeDraftType,
  createRepeatDraft,
  getDraftWallet,
  isDraftBlank,
  listSelectableWallets,
} from './transactionDraft';

describe('createRepeatDraft', () => {
  const source = buildTransaction({
    walletId: MAYA_ID,
    txType: 'CASH_OUT',
    amountCentavos: 75_050,
    feeMode: 'MANUAL',
    feeHandling: 'ADDED',
    providerChargeCentavos: 300,
    referenceNo: 'AB123',
    senderNo: '09171234567',
    recipientNo: '09181112222',
    customerName: 'Ana',
    notes: 'Suki',
    settledAt: null,
  });

  it('copies only the wallet, type, amount, fee handling and customer', () => {
    const {settings} = buildDraftContext();

    expect(createRepeatDraft(source, settings, GCASH_ID)).toEqual({
      id: expect.not.stringContaining(source.id),
      occurredAt: null,
      walletId: MAYA_ID,
      txType: 'CASH_OUT',
      amountText: '750.50',
      manualFeeText: null,
      feeHandling: 'ADDED',
      isCashPending: false,
      fieldTexts: {
        REFERENCE: '',
        SENDER: '0917 123 4567',
        RECIPIENT: '0918 111 2222',
        CUSTOMER_NAME: 'Ana',
        PROVIDER_CHARGE: '',
        NOTES: '',
      },
    });
  });

  it('omits a hidden customer field', () => {
    const {settings} = buildDraftContext({hiddenFields: ['SENDER']});

    const {fieldTexts} = createRepeatDraft(source, settings, GCASH_ID);

    expect(fieldTexts.SENDER).toBe('');
  });
});

describe('changeDraftType', () => {
  const draft = buildDraft({txType: 'CASH_IN', feeHandling: 'DEDUCTED'});

  it('resets the fee handling for another type', () => {
    expect(changeDraftType(draft, 'CASH_OUT')).toEqual({
      ...draft,
      txType: 'CASH_OUT',
      feeHandling: null,
    });
  });

  it('keeps the fee handling for the same type', () => {
    expect(changeDraftType(draft, 'CASH_IN').feeHandling).toBe('DEDUCTED');
  });
});

describe('isDraftBlank', () => {
  it('ignores the wallet, the type and the fee handling', () => {
    const draft = buildDraft({
      amountText: '',
      walletId: MAYA_ID,
      txType: 'CASH_OUT',
      feeHandling: 'ADDED',
    });

    expect(isDraftBlank(draft)).toBe(true);
  });

  it.each<DraftOverrides>([
    {amountText: '5'},
    {manualFeeText: '0'},
    {occurredAt: 1},
    {isCashPending: true},
    {fieldTexts: {NOTES: 'Suki'}},
  ])('returns false for %j', overrides => {
    const draft = buildDraft({amountText: '', ...overrides});

    expect(isDraftBlank(draft)).toBe(false);
  });
});

describe('listSelectableWallets', () => {
  it('omits inactive wallets', () => {
    const wallets = listSelectableWallets(buildDraftContext());

    expect(wallets.map(({name}) => name)).toEqual(['GCash', 'Maya']);
  });

  it('includes the inactive wallet of the edited transaction', () => {
    const original = buildTransaction({walletId: INACTIVE_WALLET_ID});

    const wallets = listSelectableWallets(buildDraftContext({original}));

    expect(wallets.map(({name}) => name)).toEqual(['Coins', 'GCash', 'Maya']);
  });
});

it.each([
  ['an active', MAYA_ID, 'Maya'],
  ['an inactive', INACTIVE_WALLET_ID, 'GCash'],
  ['a deleted', 'deleted-wallet', 'GCash'],
])(
  'getDraftWallet resolves %s walletId "%s" to %s',
  (_state, walletId, name) => {
    const wallet = getDraftWallet(buildDraft({walletId}), buildDraftContext());

    expect(wallet.name).toBe(name);
  },
);
