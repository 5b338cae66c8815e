import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/inputs/Chip';
import {ChipRow} from '../../../components/inputs/ChipRow';
import {formatCentavos, removeZeroFraction} from '../../../domain/money';
import type {TxType} from '../../../domain/transaction';
import {useQuickAmounts} from '../../../hooks/useSuggestions';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

interface QuickAmountsProps {
  txType: TxType;
  onSelect: (amountCentavos: number) => void;
}

export const QuickAmounts = memo(({txType, onSelect}: QuickAmountsProps) => {
  const {data: amounts} = useQuickAmounts(txType);
  return (
    <View style={styles.row}>
      <ChipRow>
        {amounts?.map(amountCentavos => (
          <Chip
            key={amountCentavos}
            label={removeZeroFraction(formatCentavos(amountCentavos))}
            outlined
            stretch
            onPress={() => onSelect(amountCentavos)}
          />
        ))}
      </ChipRow>
    </View>
  );
});

const styles = StyleSheet.create({row: {minHeight: MIN_TOUCH_SIZE}});
