import {useState} from 'react';

import {AppText} from '../../../components/AppText';
import {ChoiceChips} from '../../../components/inputs/ChoiceChips';
import {MoneyField} from '../../../components/inputs/MoneyField';
import {TextField} from '../../../components/inputs/TextField';
import {ScrollAnchor} from '../../../components/layout/ScrollAnchor';
import {PRESET_BASIS_POINTS} from '../../../domain/feeRuleDraft';
import {formatBasisPoints} from '../../../domain/feeRuleText';
import type {FeeRuleForm} from './useFeeRuleForm';

const CUSTOM_VALUE = 'CUSTOM';
const PRESET_TEXTS = PRESET_BASIS_POINTS.map(formatBasisPoints);
const OPTIONS = [
  ...PRESET_TEXTS.map(value => ({value, label: `${value}%`})),
  {value: CUSTOM_VALUE, label: 'Custom'},
];

export function PercentInputs({form}: {form: FeeRuleForm}) {
  const {draft, errorState, changeDraft} = form;
  const [isCustom, setIsCustom] = useState(
    !PRESET_TEXTS.includes(draft.percentText),
  );

  function selectOption(value: string) {
    setIsCustom(value === CUSTOM_VALUE);
    if (value !== CUSTOM_VALUE) {
      changeDraft({percentText: value});
    }
  }

  return (
    <>
      <ChoiceChips
        label="Percent presets"
        options={OPTIONS}
        selectedValue={isCustom ? CUSTOM_VALUE : draft.percentText}
        onSelect={selectOption}
        stretch
        wraps
      />
      {isCustom && (
        <ScrollAnchor name="percentText" request={errorState.scrollRequest}>
          <TextField
            label="Custom percent"
            inputMode="decimal"
            placeholder="0 to 20"
            value={draft.percentText}
            error={errorState.errors.percentText}
            onChangeText={percentText => changeDraft({percentText})}
          />
        </ScrollAnchor>
      )}
      <MoneyField
        name="minFeeText"
        label="Minimum fee"
        placeholder="No minimum"
        errorState={errorState}
        value={draft.minFeeText}
        onChangeText={minFeeText => changeDraft({minFeeText})}
      />
      <AppText variant="caption" color="secondaryText">
        The percent is rounded to the nearest peso.
      </AppText>
    </>
  );
}
