import {Divider} from '@rneui/themed';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {AppButton} from '../../../components/inputs/AppButton';
import {IconButton} from '../../../components/inputs/IconButton';
import {MoneyField} from '../../../components/inputs/MoneyField';
import {MAX_TIER_COUNT} from '../../../domain/feeRule';
import {
  appendBlankTier,
  getTierInputNames,
  type TierDraft,
} from '../../../domain/feeRuleDraft';
import {formatCentavos, parseAmount} from '../../../domain/money';
import {getParsedValue} from '../../../domain/parseResult';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/metrics';
import type {FeeRuleForm} from './useFeeRuleForm';

function formatStepTitle(tiers: readonly TierDraft[]): string {
  const maxCentavos = Math.max(
    0,
    ...tiers.map(tier => getParsedValue(parseAmount(tier.maxAmountText)) ?? 0),
  );
  if (maxCentavos > 0) {
    return `Above ${formatCentavos(maxCentavos)}`;
  }
  return tiers.length > 0 ? 'Above the last row' : 'For any amount';
}

export function RateTableInputs({form}: {form: FeeRuleForm}) {
  const {draft, errorState, changeDraft} = form;
  const {tiers} = draft;

  function changeTier({key}: TierDraft, changes: Partial<TierDraft>) {
    changeDraft({
      tiers: tiers.map(tier =>
        tier.key === key ? {...tier, ...changes} : tier,
      ),
    });
  }

  function renderTier(tier: TierDraft, index: number) {
    const names = getTierInputNames(tier);
    return (
      <View key={tier.key} style={styles.tierRow}>
        <MoneyField
          name={names.maxAmount}
          label={`Amount up to, row ${index + 1}`}
          caption={null}
          errorState={errorState}
          value={tier.maxAmountText}
          onChangeText={maxAmountText => changeTier(tier, {maxAmountText})}
          style={styles.amountColumn}
        />
        <MoneyField
          name={names.fee}
          label={`Fee, row ${index + 1}`}
          caption={null}
          errorState={errorState}
          value={tier.feeText}
          onChangeText={feeText => changeTier(tier, {feeText})}
          style={styles.feeColumn}
        />
        <IconButton
          icon="close"
          label={`Remove row ${index + 1}`}
          size={20}
          onPress={() =>
            changeDraft({tiers: tiers.filter(({key}) => key !== tier.key)})
          }
        />
      </View>
    );
  }

  return (
    <>
      <View style={styles.table}>
        {tiers.length > 0 && (
          <View aria-hidden style={[styles.tierRow, styles.titleRow]}>
            <AppText
              variant="label"
              color="secondaryText"
              style={styles.amountColumn}>
              Amount up to
            </AppText>
            <AppText
              variant="label"
              color="secondaryText"
              style={styles.feeColumn}>
              Fee
            </AppText>
          </View>
        )}
        {tiers.map(renderTier)}
        <View style={styles.addButton}>
          <AppButton
            variant="text"
            icon="add"
            label="Add row"
            disabled={tiers.length >= MAX_TIER_COUNT}
            onPress={() => changeDraft({tiers: appendBlankTier(tiers)})}
          />
        </View>
      </View>
      <Divider />
      <AppText variant="label" color="secondaryText">
        {formatStepTitle(tiers)}
      </AppText>
      <View style={styles.stepRow}>
        <MoneyField
          name="stepFeeText"
          label="Add a fee of"
          errorState={errorState}
          value={draft.stepFeeText}
          onChangeText={stepFeeText => changeDraft({stepFeeText})}
          style={styles.feeColumn}
        />
        <MoneyField
          name="stepAmountText"
          label="For every"
          errorState={errorState}
          value={draft.stepAmountText}
          onChangeText={stepAmountText => changeDraft({stepAmountText})}
          style={styles.feeColumn}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: {gap: 6},
  tierRow: {flexDirection: 'row', marginRight: -SPACING.md},
  titleRow: {paddingRight: MIN_TOUCH_SIZE},
  amountColumn: {flex: 3, marginRight: SPACING.sm},
  feeColumn: {flex: 2},
  addButton: {
    alignSelf: 'flex-start',
    marginLeft: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  stepRow: {flexDirection: 'row', gap: SPACING.sm},
});
