import {StyleSheet} from 'react-native';

import {InlineError} from '../../../components/feedback/InlineError';
import {Card} from '../../../components/layout/Card';
import {SPACING} from '../../../theme/metrics';
import {AmountAndFee} from './AmountAndFee';
import {CashInstruction} from './CashInstruction';
import {QuickAmounts} from './QuickAmounts';
import type {TransactionFormState} from './useTransactionForm';
import {WalletAndTypeChips} from './WalletAndTypeChips';

interface AmountCardProps {
  form: TransactionFormState;
  /** They occupy the cash instruction's row while the amount is empty. */
  includesQuickAmounts: boolean;
}

export function AmountCard({form, includesQuickAmounts}: AmountCardProps) {
  const {draft, context, errors, actions} = form;
  return (
    <Card style={styles.card}>
      <WalletAndTypeChips
        walletId={draft.walletId}
        txType={draft.txType}
        context={context}
        actions={actions}
      />
      <AmountAndFee form={form} />
      <InlineError message={errors.AMOUNT} style={styles.error} />
      <InlineError message={errors.FEE} style={styles.error} />
      <InlineError message={errors.DATE} style={styles.error} />
      {includesQuickAmounts && draft.amountText === '' ? (
        <QuickAmounts txType={draft.txType} onSelect={actions.selectAmount} />
      ) : (
        <CashInstruction form={form} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: SPACING.xs},
  error: {marginBottom: SPACING.sm},
});
