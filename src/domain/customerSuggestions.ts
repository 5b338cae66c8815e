import {type FieldSetting, isFieldVisible} from './fieldSetting';
import {formatPhoneNumber, normalizePhoneNumber} from './identifiers';
import {collapseWhitespace, foldCase} from './text';
import type {Transaction} from './transaction';
import type {CustomerFieldName, TransactionDraft} from './transactionDraft';

const MAX_SUGGESTION_COUNT = 5;

type NumberField = 'SENDER' | 'RECIPIENT';

export type CustomerColumns = Pick<
  Transaction,
  'senderNo' | 'recipientNo' | 'customerName'
>;

export interface Customer {
  name: string | null;
  phoneNumber: string | null;
}

export interface CustomerQuery {
  /** The property that must contain `term`. */
  property: keyof Customer;
  /** Case-folded. Empty matches every customer that has the property. */
  term: string;
  /** The field that receives the customer's phone number. */
  numberField: NumberField;
}

export function buildCustomerQuery(
  draft: Pick<TransactionDraft, 'txType' | 'fieldTexts'>,
  focusedField: CustomerFieldName,
  fieldSettings: readonly FieldSetting[],
): CustomerQuery {
  const text = draft.fieldTexts[focusedField];
  if (focusedField !== 'CUSTOMER_NAME') {
    return {
      property: 'phoneNumber',
      term: normalizePhoneNumber(text),
      numberField: focusedField,
    };
  }
  // The customer sends a Cash Out and receives every other type.
  const isSender =
    isFieldVisible(fieldSettings, 'SENDER') &&
    (draft.txType === 'CASH_OUT' ||
      !isFieldVisible(fieldSettings, 'RECIPIENT'));
  return {
    property: 'name',
    term: foldCase(collapseWhitespace(text)),
    numberField: isSender ? 'SENDER' : 'RECIPIENT',
  };
}

/** `rows` are newest first. Each phone number keeps its most recent name. */
export function selectCustomers(
  rows: readonly CustomerColumns[],
  {property, term, numberField}: CustomerQuery,
): Customer[] {
  const customers = new Map<string, Customer>();
  for (const {senderNo, recipientNo, customerName: name} of rows) {
    const phoneNumber =
      numberField === 'SENDER'
        ? (senderNo ?? recipientNo)
        : (recipientNo ?? senderNo);
    const searchedText = property === 'name' ? name : phoneNumber;
    if (searchedText !== null && foldCase(searchedText).includes(term)) {
      const key = phoneNumber ?? foldCase(searchedText);
      customers.set(key, {phoneNumber, name: customers.get(key)?.name ?? name});
    }
  }
  return [...customers.values()].slice(0, MAX_SUGGESTION_COUNT);
}

export function applyCustomer(
  draft: TransactionDraft,
  {name, phoneNumber}: Customer,
  numberField: NumberField,
): TransactionDraft {
  const fieldTexts = {...draft.fieldTexts};
  if (name !== null) {
    fieldTexts.CUSTOMER_NAME = name;
  }
  if (phoneNumber !== null) {
    fieldTexts[numberField] = formatPhoneNumber(phoneNumber);
  }
  return {...draft, fieldTexts};
}
