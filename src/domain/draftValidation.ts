import {resolveDraftAmounts} from './draftAmounts';
import {
  FIELD_LABELS,
  MAX_CUSTOMER_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type OptionalField,
} from './fieldSetting';
import {parsePhoneNumber, parseReference} from './identifiers';
import {parseAmount, parseCentavos} from './money';
import {
  collectValue,
  type FormErrors,
  type FormResult,
  hasErrors,
  type ParseResult,
} from './parseResult';
import {validatePickedDate} from './period';
import {collapseWhitespace, parseText, removeControlCharacters} from './text';
import type {Transaction} from './transaction';
import {
  type DraftContext,
  getDraftWallet,
  type TransactionDraft,
} from './transactionDraft';

export type DraftInput = 'DATE' | 'AMOUNT' | 'FEE' | OptionalField;
type DraftErrors = FormErrors<DraftInput>;

/** Builds the transaction that a save at `nowMs` stores. */
export function parseDraft(
  draft: TransactionDraft,
  context: DraftContext,
  nowMs: number,
): FormResult<Transaction, DraftInput> {
  const {original} = context;
  const errors: DraftErrors = {};

  collectValue(errors, 'AMOUNT', parseAmount(draft.amountText));
  if (draft.manualFeeText?.trim() === '') {
    errors.FEE = 'Enter a fee, or 0 for no fee';
  } else if (draft.manualFeeText !== null) {
    collectValue(errors, 'FEE', parseCentavos(draft.manualFeeText));
  }
  const amounts = resolveDraftAmounts(draft, context, nowMs);
  if (!amounts && !hasErrors(errors)) {
    errors.FEE = 'A deducted fee must be less than the amount';
  }
  const dateError = validateDate(draft, context, nowMs);
  if (dateError) {
    errors.DATE = dateError;
  }
  const optionalFields = parseOptionalFields(draft, context, errors);

  if (!amounts || hasErrors(errors)) {
    return {value: null, errors};
  }
  const transaction: Transaction = {
    id: draft.id,
    ...amounts,
    ...optionalFields,
    walletNameSnapshot:
      original?.walletId === draft.walletId
        ? original.walletNameSnapshot
        : getDraftWallet(draft, context).name,
    feeMode: draft.manualFeeText === null ? 'AUTO' : 'MANUAL',
    status: original?.status ?? 'ACTIVE',
    createdAt: original?.createdAt ?? nowMs,
    updatedAt: nowMs,
  };
  return {value: transaction, errors};
}

function validateDate(
  {occurredAt}: TransactionDraft,
  {original, countedAt}: DraftContext,
  nowMs: number,
): string | undefined {
  if (countedAt !== undefined && (occurredAt ?? nowMs) > countedAt) {
    return 'Pick a date and time before the count';
  }
  const isChanged = occurredAt !== null && occurredAt !== original?.occurredAt;
  return isChanged ? validatePickedDate(occurredAt, nowMs) : undefined;
}

function parseOptionalFields(
  draft: TransactionDraft,
  {settings, original}: DraftContext,
  errors: DraftErrors,
) {
  /** A hidden field keeps `storedValue`. */
  function parseField<T>(
    field: OptionalField,
    storedValue: T | null | undefined,
    parseValue: (text: string) => ParseResult<T>,
  ): T | null {
    const setting = settings.fieldSettings.find(entry => entry.field === field);
    const text = removeControlCharacters(draft.fieldTexts[field]);
    if (!setting?.visible) {
      return storedValue ?? null;
    }
    if (text.trim() !== '') {
      return collectValue(errors, field, parseValue(text));
    }
    if (setting.required) {
      errors[field] = `${FIELD_LABELS[field]} is required`;
    }
    return null;
  }

  return {
    referenceNo: parseField('REFERENCE', original?.referenceNo, parseReference),
    senderNo: parseField('SENDER', original?.senderNo, parsePhoneNumber),
    recipientNo: parseField(
      'RECIPIENT',
      original?.recipientNo,
      parsePhoneNumber,
    ),
    customerName: parseField('CUSTOMER_NAME', original?.customerName, text =>
      parseText(collapseWhitespace(text), MAX_CUSTOMER_NAME_LENGTH),
    ),
    providerChargeCentavos: parseField(
      'PROVIDER_CHARGE',
      original?.providerChargeCentavos,
      parseCentavos,
    ),
    notes: parseField('NOTES', original?.notes, text =>
      parseText(text, MAX_NOTES_LENGTH),
    ),
  };
}
