import {FIELD_LABELS} from '../../domain/fieldSetting';
import {formatPhoneNumber} from '../../domain/identifiers';
import {formatDecimal} from '../../domain/money';
import {
  FEE_HANDLING_LABELS,
  getStatusLabel,
  type Transaction,
  TX_TYPE_LABELS,
} from '../../domain/transaction';
import {formatDateCell, formatTextCell, formatTimeCell} from './cellText';

interface SpreadsheetColumn {
  title: string;
  formatCell: (transaction: Transaction) => string;
}

function formatNullable<T>(value: T | null, formatValue: (value: T) => string) {
  return value === null ? '' : formatValue(value);
}

export const SPREADSHEET_COLUMNS: readonly SpreadsheetColumn[] = [
  {title: 'Date', formatCell: row => formatDateCell(row.occurredAt)},
  {title: 'Time', formatCell: row => formatTimeCell(row.occurredAt)},
  {title: 'Wallet', formatCell: row => formatTextCell(row.walletNameSnapshot)},
  {title: 'Type', formatCell: row => TX_TYPE_LABELS[row.txType]},
  {title: 'Status', formatCell: getStatusLabel},
  {title: 'Amount', formatCell: row => formatDecimal(row.amountCentavos)},
  {title: 'Fee', formatCell: row => formatDecimal(row.feeCentavos)},
  {
    // The sum of this column equals "Total fees" in Earnings.
    title: 'Fee earned',
    formatCell: row =>
      formatDecimal(row.status === 'ACTIVE' ? row.feeCentavos : 0),
  },
  {
    title: 'Fee mode',
    formatCell: row => (row.feeMode === 'AUTO' ? 'Auto' : 'Manual'),
  },
  {
    title: 'Fee handling',
    formatCell: row => FEE_HANDLING_LABELS[row.feeHandling],
  },
  {
    title: FIELD_LABELS.PROVIDER_CHARGE,
    formatCell: row =>
      formatNullable(row.providerChargeCentavos, formatDecimal),
  },
  {
    // Without "#", leading zeros are dropped and 13 digits show as 1.23E+12.
    title: FIELD_LABELS.REFERENCE,
    formatCell: row => formatNullable(row.referenceNo, text => `#${text}`),
  },
  {
    // The spaces keep a phone number as text.
    title: FIELD_LABELS.SENDER,
    formatCell: row => formatNullable(row.senderNo, formatPhoneNumber),
  },
  {
    title: FIELD_LABELS.RECIPIENT,
    formatCell: row => formatNullable(row.recipientNo, formatPhoneNumber),
  },
  {
    title: FIELD_LABELS.CUSTOMER_NAME,
    formatCell: row => formatNullable(row.customerName, formatTextCell),
  },
  {
    title: 'Date settled',
    formatCell: row => formatNullable(row.settledAt, formatDateCell),
  },
  {
    title: 'Time settled',
    formatCell: row => formatNullable(row.settledAt, formatTimeCell),
  },
  {
    title: FIELD_LABELS.NOTES,
    formatCell: row => formatNullable(row.notes, formatTextCell),
  },
];
