import {buildBalance} from '../../test/balances/balanceBuilders';
import {buildTransfer} from '../../test/support/builders';
import {
  changeTransferDraft,
  completeTransfer,
  createTransferDraft,
  listCountedTransferAccountIds,
  parseTransferDraft,
  type TransferDraft,
} from './transferDraft';

const WALLET_IDS = ['gcash', 'maya'];

function buildDraft(overrides: Partial<TransferDraft> = {}): TransferDraft {
  return {...createTransferDraft(null, WALLET_IDS), ...overrides};
}

describe('createTransferDraft', () => {
  it('starts as an undated top-up of the first wallet from the drawer', () => {
    expect(createTransferDraft(null, WALLET_IDS)).toMatchObject({
      kind: 'TOP_UP',
      fromAccountId: 'DRAWER',
      toAccountId: 'gcash',
      occurredAt: null,
    });
  });

  it('copies the values of a stored transfer', () => {
    const original = buildTransfer({
      id: 'transfer-1',
      occurredAt: 100,
      fromAccountId: 'maya',
      toAccountId: 'DRAWER',
      amountCentavos: 150_050,
      costCentavos: 1_800,
      notes: 'ATM',
    });

    expect(createTransferDraft(original, WALLET_IDS)).toEqual({
      id: 'transfer-1',
      kind: 'WITHDRAWAL',
      occurredAt: 100,
      fromAccountId: 'maya',
      toAccountId: 'DRAWER',
      amountText: '₱1,500.50',
      costText: '₱18.00',
      notesText: 'ATM',
    });
  });
});

describe('changeTransferDraft', () => {
  it.each([
    ['WITHDRAWAL', 'gcash', 'DRAWER'],
    ['OWNER_DEPOSIT', null, 'DRAWER'],
    ['OWNER_WITHDRAWAL', 'DRAWER', null],
  ] as const)(
    'to the kind %s selects the accounts %s and %s',
    (kind, fromAccountId, toAccountId) => {
      const draft = buildDraft({fromAccountId: 'maya', toAccountId: 'gcash'});

      expect(changeTransferDraft(draft, {kind}, WALLET_IDS)).toMatchObject({
        fromAccountId,
        toAccountId,
      });
    },
  );

  it('keeps the accounts when the current kind is selected again', () => {
    const draft = buildDraft({fromAccountId: 'gcash', toAccountId: 'maya'});

    expect(changeTransferDraft(draft, {kind: 'TOP_UP'}, WALLET_IDS)).toEqual(
      draft,
    );
  });

  it('replaces a source that becomes the destination', () => {
    const draft = buildDraft({fromAccountId: 'maya', toAccountId: 'gcash'});

    expect(
      changeTransferDraft(draft, {toAccountId: 'maya'}, WALLET_IDS),
    ).toMatchObject({fromAccountId: 'DRAWER', toAccountId: 'maya'});
  });
});

describe('parseTransferDraft', () => {
  it('parses the amount, the cost and the trimmed notes', () => {
    const draft = buildDraft({
      amountText: '₱10,000',
      costText: '200.50',
      notesText: ' Bank ',
    });

    expect(parseTransferDraft(draft).value).toEqual({
      amountCentavos: 1_000_000,
      costCentavos: 20_050,
      notes: 'Bank',
    });
  });

  it('parses a blank cost as 0 and blank notes as null', () => {
    const draft = buildDraft({amountText: '1', costText: ' ', notesText: ' '});

    expect(parseTransferDraft(draft).value).toMatchObject({
      costCentavos: 0,
      notes: null,
    });
  });

  it.each([
    ['amountText', 'Enter an amount', ''],
    ['amountText', 'Amount must be greater than 0', '0'],
    ['amountText', 'Enter ₱10,000,000.00 or less', '10000000.01'],
    [
      'costText',
      'Enter an amount like 1,234.50, with a period and up to 2 decimals',
      '-5',
    ],
    ['notesText', 'Use 500 characters or fewer', 'a'.repeat(501)],
  ])('rejects %s with "%s"', (name, expectedMessage, text) => {
    const draft = buildDraft({amountText: '100', [name]: text});

    expect(parseTransferDraft(draft)).toEqual({
      value: null,
      errors: {[name]: expectedMessage},
    });
  });
});

describe('completeTransfer', () => {
  const values = {amountCentavos: 100, costCentavos: 0, notes: null};

  it('dates an undated draft at the time of the save', () => {
    expect(completeTransfer(buildDraft(), values, null, 500)).toMatchObject({
      occurredAt: 500,
      createdAt: 500,
      updatedAt: 500,
    });
  });

  it('keeps the id, occurredAt and createdAt of an edited transfer', () => {
    const original = buildTransfer({id: 'transfer-1', occurredAt: 100});
    const draft = createTransferDraft(original, WALLET_IDS);

    expect(completeTransfer(draft, values, original, 500)).toMatchObject({
      id: 'transfer-1',
      occurredAt: 100,
      createdAt: 100,
      updatedAt: 500,
    });
  });

  it('advances updatedAt although the clock moved back', () => {
    const original = buildTransfer({updatedAt: 900});
    const draft = createTransferDraft(original, WALLET_IDS);

    expect(completeTransfer(draft, values, original, 500).updatedAt).toBe(901);
  });
});

describe('listCountedTransferAccountIds', () => {
  const balances = [
    buildBalance('DRAWER', {countedAt: 200}),
    buildBalance('gcash', {countedAt: 100}),
    buildBalance('maya', {countedAt: 200}),
  ];
  const accounts = {fromAccountId: 'DRAWER', toAccountId: 'gcash'};

  it.each([
    [null, []],
    [201, []],
    [200, ['DRAWER']],
    [100, ['DRAWER', 'gcash']],
  ])('of a new transfer dated %s is %j', (occurredAt, expectedIds) => {
    const draft = buildDraft({...accounts, occurredAt});

    expect(listCountedTransferAccountIds(draft, null, balances)).toEqual(
      expectedIds,
    );
  });

  it('omits an account whose balance moves because the edit backdates the transfer', () => {
    const original = buildTransfer({...accounts, occurredAt: 150});
    const draft = buildDraft({...accounts, occurredAt: 50});

    expect(listCountedTransferAccountIds(draft, original, balances)).toEqual([
      'DRAWER',
    ]);
  });
});
