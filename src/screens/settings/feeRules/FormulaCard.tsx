import {AppText} from '../../../components/AppText';
import {MoneyField} from '../../../components/inputs/MoneyField';
import {Card} from '../../../components/layout/Card';
import {PercentInputs} from './PercentInputs';
import {RateTableInputs} from './RateTableInputs';
import type {FeeRuleForm} from './useFeeRuleForm';

export function FormulaCard({form}: {form: FeeRuleForm}) {
  const {mode, flatFeeText} = form.draft;
  return (
    <Card>
      {mode === 'NONE' && (
        <AppText color="secondaryText">
          The fee fills in as ₱0.00. You can still type a fee on each
          transaction.
        </AppText>
      )}
      {mode === 'PERCENT' && <PercentInputs form={form} />}
      {mode === 'FLAT' && (
        <MoneyField
          name="flatFeeText"
          label="Fee for any amount"
          errorState={form.errorState}
          value={flatFeeText}
          onChangeText={text => form.changeDraft({flatFeeText: text})}
        />
      )}
      {mode === 'TIERED' && <RateTableInputs form={form} />}
    </Card>
  );
}
