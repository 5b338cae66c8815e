import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/inputs/Chip';
import {ChipRow} from '../../../components/inputs/ChipRow';
import {formatKeypadText} from '../../../domain/keypad';
import {formatCentavos, removeZeroFraction} from '../../../domain/money';
import {useQuickAmounts} from '../../../hooks/useSuggestions';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import type {TransactionFormState} from './useTransactionForm';

export function QuickAmounts({form}: {form: TransactionFormState}) {
  const {data: amounts} = useQuickAmounts(form.draft.txType);

  function selectAmount(amountCentavos: number) {
    form.changeDraft({amountText: formatKeypadText(amountCentavos)});
    form.returnToTop();
  }

  return (
    <View style={styles.row}>
      <ChipRow>
        {amounts?.map(amountCentavos => (
          <Chip
            key={amountCentavos}
            label={removeZeroFraction(formatCentavos(amountCentavos))}
            outlined
            stretch
            onPress={() => selectAmount(amountCentavos)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({row: {minHeight: MIN_TOUCH_SIZE}});
