import {
  buildDraft,
  buildDraftContext,
  type DraftOverrides,
  GCASH_ID,
  INACTIVE_WALLET_ID,
  MAYA_ID,
} from '../../test/logging/draftBuilders';
import {buildTransaction} from '../../test/support/builders';
import {parseDraft} from './draftValidation';
import {OPTIONAL_FIELDS, type OptionalField} from './fieldSetting';
import {createEditDraft} from './transactionDraft';

const NOW_MS = Date.parse('2026-03-10T16:12:30+08:00');
const MINUTE_MS = 60_000;

function parseNewDraft(
  overrides: DraftOverrides,
  context = buildDraftContext(),
) {
  return parseDraft(buildDraft(overrides), context, NOW_MS);
}

describe('parseDraft for a new transaction', () => {
  it('normalizes every input', () => {
    const {value} = parseNewDraft({
      id: 'draft-1',
      amountText: '₱1,024.10',
      fieldTexts: {
        REFERENCE: '0000 111 222345',
        SENDER: '+63 917 123 4567',
        RECIPIENT: '0918 111 2222',
        CUSTOMER_NAME: ' Ana   Peña ',
        PROVIDER_CHARGE: '3',
        NOTES: ' Suki\nPays on Friday ',
      },
    });

    expect(value).toEqual({
      id: 'draft-1',
      occurredAt: NOW_MS,
      walletId: GCASH_ID,
      walletNameSnapshot: 'GCash',
      txType: 'CASH_IN',
      amountCentavos: 102_410,
      feeCentavos: 2_000,
      feeMode: 'AUTO',
      feeHandling: 'ADDED',
      providerChargeCentavos: 300,
      referenceNo: '0000111222345',
      senderNo: '09171234567',
      recipientNo: '09181112222',
      customerName: 'Ana Peña',
      notes: 'Suki\nPays on Friday',
      status: 'ACTIVE',
      settledAt: NOW_MS,
      createdAt: NOW_MS,
      updatedAt: NOW_MS,
    });
  });

  it('marks a typed fee as manual even if it equals the automatic fee', () => {
    expect(parseNewDraft({manualFeeText: '20'}).value?.feeMode).toBe('MANUAL');
  });

  it.each([' \n', '\u0000 '])('stores the blank notes %j as null', NOTES => {
    expect(parseNewDraft({fieldTexts: {NOTES}}).value?.notes).toBeNull();
  });

  it.each<[string, DraftOverrides]>([
    ['a time 5 minutes ahead', {occurredAt: NOW_MS + 5 * MINUTE_MS}],
    ['a fee on top above the amount', {manualFeeText: '1001'}],
    [
      'a deducted fee just below the amount',
      {manualFeeText: '999.99', feeHandling: 'DEDUCTED'},
    ],
    ['a 60-character name', {fieldTexts: {CUSTOMER_NAME: 'ñ'.repeat(60)}}],
    ['500-character notes', {fieldTexts: {NOTES: 'ñ'.repeat(500)}}],
  ])('accepts %s', (_title, overrides) => {
    expect(parseNewDraft(overrides).errors).toEqual({});
  });

  it.each<[DraftOverrides, object]>([
    [{amountText: ''}, {AMOUNT: 'Enter an amount'}],
    [{manualFeeText: ''}, {FEE: 'Enter a fee, or 0 for no fee'}],
    [{manualFeeText: '99999999'}, {FEE: 'Enter ₱10,000,000.00 or less'}],
    [
      {manualFeeText: '1000', feeHandling: 'DEDUCTED'},
      {FEE: 'A deducted fee must be less than the amount'},
    ],
    [
      {occurredAt: NOW_MS + 5 * MINUTE_MS + 1},
      {DATE: 'The date and time cannot be in the future'},
    ],
  ])('rejects %j with %j', (overrides, errors) => {
    expect(parseNewDraft(overrides)).toEqual({value: null, errors});
  });

  it.each<[OptionalField, string, string]>([
    ['REFERENCE', 'Use letters and numbers only', 'AB/12'],
    ['SENDER', 'Enter a valid mobile number', '091712345678'],
    ['RECIPIENT', 'Enter a valid mobile number', '12345'],
    ['CUSTOMER_NAME', 'Use 60 characters or fewer', 'a'.repeat(61)],
    ['PROVIDER_CHARGE', 'Enter ₱10,000,000.00 or less', '99999999'],
    ['NOTES', 'Use 500 characters or fewer', 'a'.repeat(501)],
  ])('rejects an invalid %s with "%s"', (field, message, text) => {
    expect(parseNewDraft({fieldTexts: {[field]: text}})).toEqual({
      value: null,
      errors: {[field]: message},
    });
  });

  it('lists the errors in the order of the form', () => {
    const {errors} = parseNewDraft({
      amountText: '',
      fieldTexts: {RECIPIENT: '1', REFERENCE: '?'},
    });

    expect(Object.keys(errors)).toEqual(['AMOUNT', 'REFERENCE', 'RECIPIENT']);
  });

  it('rejects a required field that contains only whitespace', () => {
    const context = buildDraftContext({requiredFields: ['REFERENCE']});

    const {errors} = parseNewDraft({fieldTexts: {REFERENCE: ' '}}, context);

    expect(errors).toEqual({REFERENCE: 'Reference number is required'});
  });

  it('does not require a hidden field', () => {
    const context = buildDraftContext({
      hiddenFields: ['SENDER'],
      requiredFields: ['SENDER'],
    });

    expect(parseNewDraft({}, context).errors).toEqual({});
  });

  it('ignores text that was typed before its field was hidden', () => {
    const context = buildDraftContext({hiddenFields: ['SENDER']});

    const {value} = parseNewDraft({fieldTexts: {SENDER: '12345'}}, context);

    expect(value?.senderNo).toBeNull();
  });

  it.each([
    ['the current time', null],
    ['a picked time', NOW_MS - 1],
  ])('rejects %s after countedAt', (_title, occurredAt) => {
    const context = {...buildDraftContext(), countedAt: NOW_MS - MINUTE_MS};

    expect(parseNewDraft({occurredAt}, context).errors).toEqual({
      DATE: 'Pick a date and time before the count',
    });
  });
});

describe('parseDraft for an edit', () => {
  const original = buildTransaction({
    occurredAt: Date.parse('2026-03-01T07:30:45.678+08:00'),
    walletId: INACTIVE_WALLET_ID,
    walletNameSnapshot: 'Former name',
    amountCentavos: 102_410,
    feeCentavos: 750,
    feeMode: 'MANUAL',
    feeHandling: 'DEDUCTED',
    providerChargeCentavos: 0,
    referenceNo: '0000111222345',
    senderNo: '09171234567',
    recipientNo: '09181112222',
    customerName: 'Ana',
    notes: 'Suki',
    status: 'VOIDED',
    settledAt: null,
  });

  it.each([
    ['visible', []],
    ['hidden', OPTIONAL_FIELDS],
  ])(
    'keeps every stored value if the fields are %s',
    (_state, hiddenFields) => {
      const context = buildDraftContext({original, hiddenFields});

      const {value} = parseDraft(createEditDraft(original), context, NOW_MS);

      expect(value).toEqual({...original, updatedAt: NOW_MS});
    },
  );

  it('clears a field that the user emptied', () => {
    const draft = createEditDraft(original);
    draft.fieldTexts.NOTES = '';

    const {value} = parseDraft(draft, buildDraftContext({original}), NOW_MS);

    expect(value?.notes).toBeNull();
  });

  it('replaces walletNameSnapshot when the wallet changes', () => {
    const draft = {...createEditDraft(original), walletId: MAYA_ID};

    const {value} = parseDraft(draft, buildDraftContext({original}), NOW_MS);

    expect(value?.walletNameSnapshot).toBe('Maya');
  });

  it('accepts an unchanged date that is in the future', () => {
    const context = buildDraftContext({original});
    const nowMs = original.occurredAt - 60 * MINUTE_MS;

    const {errors} = parseDraft(createEditDraft(original), context, nowMs);

    expect(errors).toEqual({});
  });
});
