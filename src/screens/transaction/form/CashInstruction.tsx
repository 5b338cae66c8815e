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
import {useCompactLayout} from '../../../theme/useCompactLayout';
import type {TransactionFormState} from './useTransactionForm';

/** Says what to collect or give, and warns if an account has too little. */
export function CashInstruction({form}: {form: TransactionFormState}) {
  const {draft, context} = form;
  const {isNarrow} = useCompactLayout();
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
    <View style={[styles.container, {backgroundColor: palette[`${tone}Tint`]}]}>
      {warning !== undefined && (
        <View style={styles.warning}>
          <Icon name="warning" color={tone} size={14} />
          <AppText
            role="alert"
            variant="caption"
            color={tone}
            fixedSize
            style={styles.warningText}>
            {warning}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <AppText
          variant={isNarrow ? 'caption' : 'control'}
          color={tone}
          fixedSize
          style={[styles.text, amounts && styles.instruction]}>
          {amounts
            ? formatCashInstruction(amounts).replace(', ', ',\n')
            : prompt}
        </AppText>
        {canDeductFee(draft.txType) && (
          <Touchable
            aria-label={FEE_HANDLING_LABELS[feeHandling]}
            accessibilityHint="Switches between fee on top and fee deducted"
            onPress={() =>
              form.actions.changeDraft({
                feeHandling: feeHandling === 'ADDED' ? 'DEDUCTED' : 'ADDED',
              })
            }
            style={styles.toggle}>
            <AppText
              variant="label"
              color={tone}
              fixedSize
              align="right"
              style={[
                styles.toggleLabel,
                isNarrow && styles.narrowToggleLabel,
              ]}>
              {FEE_HANDLING_LABELS[feeHandling]}
            </AppText>
            <Icon name="unfold-more" color={tone} size={16} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingLeft: SPACING.md, borderRadius: RADIUS.button},
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 6,
    marginBottom: -6,
  },
  warningText: {flex: 1},
  row: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row'},
  text: {
    flex: 1,
    alignSelf: 'center',
    paddingVertical: SPACING.xs,
    fontFamily: FONTS.regular,
  },
  instruction: {fontFamily: FONTS.semiBold},
  toggle: {flexDirection: 'row', alignItems: 'center', paddingRight: 6},
  toggleLabel: {fontSize: 12},
  narrowToggleLabel: {maxWidth: 70},
});
