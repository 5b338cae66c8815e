import {AppButton} from '../../../components/inputs/AppButton';
import {ListCard} from '../../../components/layout/ListCard';
import {ValueRow} from '../../../components/layout/ValueRow';
import {calculateExchangedAmounts} from '../../../domain/accountDeltas';
import {formatTimestamp} from '../../../domain/dateText';
import {formatCentavos} from '../../../domain/money';
import {
  FEE_HANDLING_LABELS,
  getPendingLabel,
  getSettledLabel,
  isCashPending,
  type Transaction,
} from '../../../domain/transaction';
import {getCashLabel} from '../../../domain/transactionText';
import {useUndoableChanges} from '../../../hooks/useTransactions';
import {FEE_MODE_BADGES} from '../feeModeBadges';

export function MoneyCard({transaction}: {transaction: Transaction}) {
  const {txType, settledAt} = transaction;
  const {settleCash, markCashPending} = useUndoableChanges();
  const {drawerCentavos, walletCentavos} =
    calculateExchangedAmounts(transaction);
  const isPending = isCashPending(transaction);
  const nextLabel = isPending
    ? getSettledLabel(txType)
    : getPendingLabel(txType);
  return (
    <ListCard>
      <ValueRow
        label="Fee"
        value={formatCentavos(transaction.feeCentavos)}
        badge={FEE_MODE_BADGES[transaction.feeMode]}
      />
      <ValueRow
        label={getCashLabel(transaction)}
        value={formatCentavos(drawerCentavos)}
        valueColor={isPending ? 'warning' : 'text'}
        badge={{
          label: FEE_HANDLING_LABELS[transaction.feeHandling],
          tone: 'accent',
        }}
      />
      {walletCentavos !== transaction.amountCentavos && (
        <ValueRow
          label={txType === 'CASH_OUT' ? 'Customer sends' : 'Store sends'}
          value={formatCentavos(walletCentavos)}
        />
      )}
      {settledAt !== null && settledAt !== transaction.occurredAt && (
        <ValueRow
          label={getSettledLabel(txType)}
          value={formatTimestamp(settledAt)}
        />
      )}
      {transaction.status === 'ACTIVE' && (
        <AppButton
          variant="text"
          icon={isPending ? 'check' : 'hourglass-top'}
          label={`Mark as ${nextLabel.toLowerCase()}`}
          onPress={() =>
            isPending ? settleCash(transaction) : markCashPending(transaction)
          }
        />
      )}
    </ListCard>
  );
}
