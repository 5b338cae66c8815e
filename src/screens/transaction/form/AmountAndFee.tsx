import {useRef} from 'react';
import {
  StyleSheet,
  type TextInput,
  useWindowDimensions,
  View,
} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/inputs/IconButton';
import {calculateDraftFee} from '../../../domain/draftAmounts';
import {formatKeypadDisplay, formatKeypadText} from '../../../domain/keypad';
import {formatCentavos} from '../../../domain/money';
import {SPACING} from '../../../theme/metrics';
import {FEE_MODE_BADGES} from '../feeModeBadges';
import {KeypadInput} from './KeypadInput';
import type {TransactionFormState} from './useTransactionForm';

const AMOUNT_FONT_SIZE = 38;
const FEE_FONT_SIZE = 20;
// The mean glyph width of a formatted amount, as a fraction of the font size.
const GLYPH_WIDTH_RATIO = 0.62;
// The screen and card padding, the carets and the fee button.
const RESERVED_WIDTH = 104;
// The "Fee" label and its badge are as wide as this many fee glyphs.
const MIN_FEE_LENGTH = 8;

/** The factor, at most 1, at which both texts fit side by side. */
function calculateFontScale(
  amountDisplay: string,
  feeDisplay: string,
  windowWidth: number,
): number {
  const fullWidth =
    GLYPH_WIDTH_RATIO *
    (amountDisplay.length * AMOUNT_FONT_SIZE +
      Math.max(feeDisplay.length, MIN_FEE_LENGTH) * FEE_FONT_SIZE);
  return Math.max(0.4, Math.min(1, (windowWidth - RESERVED_WIDTH) / fullWidth));
}

export function AmountAndFee({form}: {form: TransactionFormState}) {
  const {draft, activeInput, isFeeSelected} = form;
  const {width: windowWidth} = useWindowDimensions();
  const feeInputRef = useRef<TextInput>(null);
  const isManual = draft.manualFeeText !== null;
  const feeCentavos = calculateDraftFee(draft, form.context);
  const feeText =
    draft.manualFeeText ??
    (feeCentavos === null ? '' : formatKeypadText(feeCentavos));

  function getFeeDisplay() {
    const isTyping = activeInput === 'FEE' && !isFeeSelected;
    if (feeCentavos !== null && !isTyping) {
      return formatCentavos(feeCentavos);
    }
    return feeText === '' ? '₱ –' : formatKeypadDisplay(feeText);
  }

  function editFee() {
    form.actions.changeDraft({manualFeeText: feeText});
    form.actions.activateInput('FEE');
    feeInputRef.current?.focus();
  }

  function resetFee() {
    form.actions.changeDraft({manualFeeText: null});
    form.actions.activateAmount();
  }

  const amountDisplay = formatKeypadDisplay(draft.amountText);
  const feeDisplay = getFeeDisplay();
  const fontScale = calculateFontScale(amountDisplay, feeDisplay, windowWidth);

  return (
    <View style={styles.row}>
      <View style={styles.amount}>
        <AppText aria-hidden variant="caption" color="secondaryText" fixedSize>
          Amount
        </AppText>
        <KeypadInput
          label="Amount"
          text={draft.amountText}
          displayText={amountDisplay}
          fontSize={AMOUNT_FONT_SIZE * fontScale}
          isActive={activeInput === 'AMOUNT'}
          onActivate={() => form.actions.activateInput('AMOUNT')}
          onChangeText={amountText => form.actions.changeDraft({amountText})}
        />
      </View>
      <View style={styles.fee}>
        <View style={styles.feeLabel}>
          <AppText variant="caption" color="secondaryText" fixedSize>
            Fee
          </AppText>
          <Badge {...FEE_MODE_BADGES[isManual ? 'MANUAL' : 'AUTO']} fixedSize />
        </View>
        <View style={styles.feeValue}>
          <KeypadInput
            ref={feeInputRef}
            label="Fee"
            text={feeText}
            displayText={feeDisplay}
            fontSize={FEE_FONT_SIZE * fontScale}
            isActive={activeInput === 'FEE'}
            isSelected={isFeeSelected}
            onActivate={() => form.actions.activateInput('FEE')}
            onChangeText={form.actions.changeFeeText}
          />
          <IconButton
            icon={isManual ? 'restart-alt' : 'edit'}
            label={isManual ? 'Reset to auto' : 'Edit fee'}
            color="accent"
            size={22}
            onPress={isManual ? resetFee : editFee}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm, paddingTop: 2},
  amount: {flex: 1},
  fee: {alignItems: 'flex-start'},
  feeLabel: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  feeValue: {flexDirection: 'row', marginRight: -SPACING.md},
});
