import {StyleSheet} from 'react-native';

import {InlineError} from '../../../components/feedback/InlineError';
import {ChoiceChips} from '../../../components/inputs/ChoiceChips';
import {Card} from '../../../components/layout/Card';
import {TX_TYPE_SHORT_LABELS, TX_TYPES} from '../../../domain/transaction';
import {
  changeDraftType,
  listSelectableWallets,
} from '../../../domain/transactionDraft';
import {SPACING} from '../../../theme/metrics';
import {AmountAndFee} from './AmountAndFee';
import {CashInstruction} from './CashInstruction';
import {QuickAmounts} from './QuickAmounts';
import type {TransactionFormState} from './useTransactionForm';

const TYPE_OPTIONS = TX_TYPES.map(value => ({
  value,
  label: TX_TYPE_SHORT_LABELS[value],
}));

interface AmountCardProps {
  form: TransactionFormState;
  /** They occupy the cash instruction's row while the amount is empty. */
  includesQuickAmounts: boolean;
}

export function AmountCard({form, includesQuickAmounts}: AmountCardProps) {
  const {draft, errors} = form;
  return (
    <Card style={styles.card}>
      <ChoiceChips
        label="Wallet"
        options={listSelectableWallets(form.context).map(({id, name}) => ({
          value: id,
          label: name,
        }))}
        selectedValue={draft.walletId}
        onSelect={walletId => form.changeDraft({walletId})}
      />
      <ChoiceChips
        label="Type"
        options={TYPE_OPTIONS}
        selectedValue={draft.txType}
        onSelect={txType =>
          form.updateDraft(current => changeDraftType(current, txType))
        }
        stretch
      />
      <AmountAndFee form={form} />
      <InlineError message={errors.AMOUNT} style={styles.error} />
      <InlineError message={errors.FEE} style={styles.error} />
      <InlineError message={errors.DATE} style={styles.error} />
      {includesQuickAmounts && draft.amountText === '' ? (
        <QuickAmounts form={form} />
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
