import {Divider} from '@rneui/themed';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/inputs/Touchable';
import {Card} from '../../components/layout/Card';
import {formatCentavos} from '../../domain/money';
import {groupDigits} from '../../domain/text';
import type {Totals} from '../../domain/totals';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/metrics';

export function TotalsCard({
  totals,
  onPress,
}: {
  totals: Totals;
  onPress: () => void;
}) {
  function renderTotal(label: string, value: string) {
    return (
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={() => onPress()}
        style={styles.total}>
        <AppText variant="caption" color="secondaryText" fixedSize>
          {label}
        </AppText>
        <AppText variant="heading" fixedSize>
          {value}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      {renderTotal('Transactions', groupDigits(totals.transactionCount))}
      <Divider orientation="vertical" />
      {renderTotal('Amount handled', formatCentavos(totals.amountCentavos))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  total: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
