import {
  getStatusLabel,
  isCashPending,
  type Transaction,
} from '../../domain/transaction';
import type {Tone} from '../../theme/colors';
import {Badge} from '../Badge';

function getStatusTone(transaction: Transaction): Tone {
  if (isCashPending(transaction)) {
    return 'warning';
  }
  return transaction.status === 'VOIDED' ? 'error' : 'neutral';
}

export function StatusBadge({transaction}: {transaction: Transaction}) {
  return (
    <Badge
      label={getStatusLabel(transaction)}
      tone={getStatusTone(transaction)}
    />
  );
}
