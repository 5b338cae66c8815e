import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/inputs/Touchable';
import {canDeductFee} from '../../../domain/accountDeltas';
import {findInsufficientBalance} from '../../../domain/balance';
import {describeInsufficientBalance} from '../../../domain/balanceText';
import {formatCashInstruction} from '../../../domain/cashInstruction';
import {
  getDraftFeeHandling,
  resolveDraftAmounts,
} from '../../../domain/draftAmounts';
import {FEE_HANDLING_LABELS} from '../../../domain/transaction';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useBalances} from '../../../hooks/useBalances';
import {usePalette} from '../../../theme/appTheme';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/metrics';
import {FONTS} from '../../../theme/typography';
import type {TransactionFormState} from './useTransactionForm';

/** Says what to collect or give, and warns if an account has too little. */
export function CashInstruction({form}: {form: TransactionFormState}) {
  const {draft, context} = form;
  const palette = usePalette();
  const {data: balances = []} = useBalances();
  const amounts = resolveDraftAmounts(draft, context, Date.now());
  const feeHandling = getDraftFeeHandling(draft, context);
  const insufficientBalance =
    amounts && context.original?.status !== 'VOIDED'
      ? findInsufficientBalance(amounts, context.original, balances)
      : undefined;
  const warning =
    insufficientBalance &&
    describeInsufficientBalance(insufficientBalance, context.settings.wallets);
  const tone = warning ? 'warning' : 'accent';
  const prompt =
    draft.amountText === '' ? 'Type the amount' : 'Check the amount and fee';
  useAnnouncement(warning);

  return (
    <View style={[styles.row, {backgroundColor: palette[`${tone}Tint`]}]}>
      <View style={styles.text}>
        <AppText
          variant="control"
          color={tone}
          style={amounts ? styles.instruction : styles.prompt}>
          {amounts ? formatCashInstruction(amounts) : prompt}
        </AppText>
        {warning !== undefined && (
          <AppText role="alert" variant="caption" color={tone}>
            {warning}
          </AppText>
        )}
      </View>
      {canDeductFee(draft.txType) && (
        <Touchable
          aria-label={FEE_HANDLING_LABELS[feeHandling]}
          accessibilityHint="Switches between fee on top and fee deducted"
          onPress={() =>
            form.changeDraft({
              feeHandling: feeHandling === 'ADDED' ? 'DEDUCTED' : 'ADDED',
            })
          }
          style={styles.toggle}>
          <AppText
            variant="label"
            color={tone}
            fixedSize
            style={styles.toggleLabel}>
            {FEE_HANDLING_LABELS[feeHandling]}
          </AppText>
          <Icon name="unfold-more" color={tone} size={16} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    borderRadius: RADIUS.button,
  },
  text: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  instruction: {fontFamily: FONTS.semiBold},
  prompt: {fontFamily: FONTS.regular},
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  toggleLabel: {fontSize: 12},
});
