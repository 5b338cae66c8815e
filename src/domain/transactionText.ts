import {calculateExchangedAmounts} from './accountDeltas';
import {formatTimeOfDay, formatTimestamp} from './dateText';
import type {OptionalField} from './fieldSetting';
import {formatPhoneNumber, formatReference} from './identifiers';
import {formatCentavos} from './money';
import {
  FEE_HANDLING_LABELS,
  getStatusLabel,
  type Transaction,
  TX_TYPE_LABELS,
} from './transaction';

/** The part of the reference that a list row shows. */
export function getReferenceSuffix({referenceNo}: Transaction): string | null {
  return referenceNo?.slice(-4) ?? null;
}

/** The display text of each optional field, or null if it has no value. */
export function formatOptionalFields(
  transaction: Transaction,
): Record<OptionalField, string | null> {
  const {referenceNo, senderNo, recipientNo, providerChargeCentavos} =
    transaction;
  return {
    REFERENCE: referenceNo && formatReference(referenceNo),
    SENDER: senderNo && formatPhoneNumber(senderNo),
    RECIPIENT: recipientNo && formatPhoneNumber(recipientNo),
    CUSTOMER_NAME: transaction.customerName,
    PROVIDER_CHARGE:
      providerChargeCentavos === null
        ? null
        : formatCentavos(providerChargeCentavos),
    NOTES: transaction.notes,
  };
}

/** "Cash In of ₱500.00" */
export function summarizeTransaction(transaction: Transaction): string {
  return `${TX_TYPE_LABELS[transaction.txType]} of ${formatCentavos(transaction.amountCentavos)}`;
}

/** A list row as one sentence, for screen readers. */
export function describeTransaction(transaction: Transaction): string {
  const referenceSuffix = getReferenceSuffix(transaction);
  return [
    summarizeTransaction(transaction),
    transaction.walletNameSnapshot,
    `fee ${formatCentavos(transaction.feeCentavos)}`,
    formatTimeOfDay(transaction.occurredAt),
    referenceSuffix && `reference ending ${referenceSuffix}`,
    getStatusLabel(transaction),
  ]
    .filter(Boolean)
    .join(', ');
}

export function getCashLabel({txType, settledAt}: Transaction): string {
  if (txType === 'CASH_OUT') {
    return settledAt === null ? 'Cash to give' : 'Cash given';
  }
  return settledAt === null ? 'Cash to collect' : 'Cash collected';
}

/** For the customer, so it omits the notes and the provider charge. */
export function formatCustomerCopy(transaction: Transaction): string {
  const fields = formatOptionalFields(transaction);
  const {drawerCentavos} = calculateExchangedAmounts(transaction);
  const isComplete =
    transaction.status === 'ACTIVE' && transaction.settledAt !== null;
  return [
    `${TX_TYPE_LABELS[transaction.txType]} · ${transaction.walletNameSnapshot}`,
    formatTimestamp(transaction.occurredAt),
    !isComplete && `Status: ${getStatusLabel(transaction)}`,
    `Amount: ${formatCentavos(transaction.amountCentavos)}`,
    `${FEE_HANDLING_LABELS[transaction.feeHandling]}: ${formatCentavos(transaction.feeCentavos)}`,
    `${getCashLabel(transaction)}: ${formatCentavos(drawerCentavos)}`,
    fields.REFERENCE && `Reference: ${fields.REFERENCE}`,
    fields.SENDER && `Sender: ${fields.SENDER}`,
    fields.RECIPIENT && `Recipient: ${fields.RECIPIENT}`,
    fields.CUSTOMER_NAME && `Customer: ${fields.CUSTOMER_NAME}`,
    'This is the store’s own record, not an e-wallet receipt.',
  ]
    .filter(Boolean)
    .join('\n');
}
