import type {BackupSection} from './backup';
import {
  type BackupDefect,
  InsufficientSpaceError,
  InvalidBackupError,
  type RecordLocation,
} from './backupErrors';
import {describeError} from './errorText';
import {groupDigits} from './text';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_QUOTED_LENGTH = 40;

const RECORD_NOUNS: Record<BackupSection, string> = {
  wallets: 'Wallet',
  feeRules: 'Fee rule',
  fieldSettings: 'Field setting',
  transactions: 'Transaction',
  transfers: 'Money move',
  balanceSnapshots: 'Balance count',
};

/** A field that is absent here, such as `name`, is shown as it is spelled. */
const FIELD_NOUNS: Record<string, string> = {
  accountId: 'account',
  active: 'active setting',
  amountCentavos: 'amount in centavos',
  costCentavos: 'cost in centavos',
  countedAt: 'date',
  countedCentavos: 'counted balance in centavos',
  createdAt: 'date created',
  expectedCentavos: 'expected balance in centavos',
  feeCentavos: 'fee in centavos',
  feeHandling: 'fee handling',
  feeMode: 'fee mode',
  fromAccountId: 'paying account',
  id: 'ID',
  minFee: 'minimum fee',
  notes: 'note',
  occurredAt: 'date',
  providerChargeCentavos: 'provider charge in centavos',
  recipientNo: 'recipient number',
  referenceNo: 'reference number',
  required: 'required setting',
  senderNo: 'sender number',
  settledAt: 'date settled',
  sortOrder: 'list position',
  stepAmountCentavos: 'rate table step in centavos',
  stepFeeCentavos: 'rate table step fee in centavos',
  tiers: 'rate table',
  toAccountId: 'receiving account',
  txType: 'type',
  updatedAt: 'date updated',
  value: 'rate',
  visible: 'shown setting',
  walletId: 'wallet',
  walletNameSnapshot: 'wallet name',
};

/** Returns a user-facing sentence that names the cause of a failed restore. */
export function describeRestoreError(error: unknown): string {
  if (error instanceof InvalidBackupError) {
    return describeDefect(error.defect);
  }
  if (error instanceof InsufficientSpaceError) {
    const megabytes = Math.ceil(error.missingByteCount / BYTES_PER_MEGABYTE);
    return `Your phone does not have enough free space. Free at least ${groupDigits(megabytes)} MB, then try again.`;
  }
  return describeError(error);
}

function describeDefect(defect: BackupDefect): string {
  switch (defect.kind) {
    case 'emptyFile':
      return 'The file is empty.';
    case 'oversizedFile':
      return 'The file is larger than 2 GB.';
    case 'truncatedFile':
      return 'The end of the file is missing. Copy or download it again.';
    case 'wrongFormat':
      return 'It is another kind of file. Look for a name that starts with “talakita-backup”.';
    case 'malformedJson':
      return 'Part of the file is damaged. Copy or download it again.';
    case 'oversizedRecord':
      return 'One of its records is damaged or larger than 64 KB.';
    case 'newerVersion':
      return 'It was made by a newer version of Talakita. Update the app, then try again.';
    case 'invalidVersion':
      return 'Its version number is missing or not valid.';
    case 'missingSection':
      return `It has no ${formatSection(defect.section)}.`;
    case 'repeatedSection':
      return `It has more than one ${formatSection(defect.section)}.`;
    case 'invalidSection':
      return `Its ${formatSection(defect.section)} is damaged.`;
    case 'invalidRecord':
      return `${formatLocation(defect)} is damaged.`;
    case 'invalidField':
      return defect.value === undefined || defect.value === null
        ? `${formatLocation(defect)} has no ${formatField(defect.field)}.`
        : `${formatLocation(defect)} has an invalid ${formatField(defect.field)}: ${quoteValue(defect.value)}.`;
    case 'repeatedValue':
      return `${formatLocation(defect)} has the same ${formatField(defect.field)} as an earlier one: ${quoteValue(defect.value)}.`;
    case 'unknownWallet':
      return `${formatLocation(defect)} uses a wallet that is not in the file: ${quoteValue(defect.value)}.`;
  }
}

function formatSection(section: BackupSection): string {
  return `list of ${RECORD_NOUNS[section].toLowerCase()}s`;
}

/** "Transaction 4,000" for `transactions[3999]`. */
function formatLocation({section, index}: RecordLocation): string {
  return `${RECORD_NOUNS[section]} ${groupDigits(index + 1)}`;
}

function formatField(field: string): string {
  return FIELD_NOUNS[field] ?? field;
}

function quoteValue(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  const excerpt = Array.from(text).slice(0, MAX_QUOTED_LENGTH).join('');
  return `“${excerpt}${excerpt === text ? '' : '…'}”`;
}
