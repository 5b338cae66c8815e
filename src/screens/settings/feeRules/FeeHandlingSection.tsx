import {View} from 'react-native';

import {OptionRow} from '../../../components/inputs/OptionRow';
import {ListCard} from '../../../components/layout/ListCard';
import {FEE_HANDLING_LABELS} from '../../../domain/transaction';
import type {FeeRuleForm} from './useFeeRuleForm';

const OPTIONS = [
  {
    feeHandling: 'ADDED',
    description: 'The customer pays the amount plus the fee',
  },
  {
    feeHandling: 'DEDUCTED',
    description: 'The customer gets the amount minus the fee',
  },
] as const;

export function FeeHandlingSection({form}: {form: FeeRuleForm}) {
  return (
    <View role="radiogroup" aria-label="How the fee is usually paid">
      <ListCard>
        {OPTIONS.map(({feeHandling, description}) => (
          <OptionRow
            key={feeHandling}
            role="radio"
            label={FEE_HANDLING_LABELS[feeHandling]}
            description={description}
            isSelected={feeHandling === form.draft.feeHandling}
            onPress={() => form.changeDraft({feeHandling})}
          />
        ))}
      </ListCard>
    </View>
  );
}
