import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {PeriodStepper} from '../../components/calendar/PeriodStepper';
import {Touchable} from '../../components/inputs/Touchable';
import {LargeAmount} from '../../components/LargeAmount';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useToday} from '../../context/TodayProvider';
import type {Earnings} from '../../domain/earnings';
import {
  describeFeeDifference,
  formatPeriodTitle,
} from '../../domain/earningsText';
import {formatCentavos} from '../../domain/money';
import {getPeriodRange} from '../../domain/period';
import {SPACING} from '../../theme/metrics';
import {PeriodSheet} from './PeriodSheet';
import {UnitControl} from './UnitControl';
import type {PeriodSelection} from './usePeriodSelection';

interface EarningsHeaderProps {
  selection: PeriodSelection;
  earnings: Earnings | undefined;
  onPressTotal: () => void;
}

export function EarningsHeader({
  selection,
  earnings,
  onPressTotal,
}: EarningsHeaderProps) {
  const {unit, period, isCurrentPeriod, selectInstant} = selection;
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderTotal({totals: {feeCentavos}, previousFeeCentavos}: Earnings) {
    const difference = describeFeeDifference(
      feeCentavos - previousFeeCentavos,
      unit,
      isCurrentPeriod,
    );
    return (
      <Touchable
        aria-label={`Total fees, ${formatCentavos(feeCentavos)}, ${difference}`}
        onPress={() => onPressTotal()}
        style={styles.total}>
        <LargeAmount centavos={feeCentavos} color="onPrimary" />
        <AppText variant="caption" color="onPrimary" align="center" fixedSize>
          {`Total fees · ${difference}`}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ScreenHeader
      title="Earnings"
      actions={<UnitControl unit={unit} onSelect={selection.selectUnit} />}>
      <View style={styles.content}>
        <PeriodStepper
          unit={unit}
          title={formatPeriodTitle(unit, period.startMs, today)}
          color="onPrimary"
          hasNext={!isCurrentPeriod}
          onStep={offset =>
            selectInstant(getPeriodRange(unit, period.startMs, offset).startMs)
          }
          onPressTitle={() => setIsSheetOpen(true)}
        />
        {earnings ? (
          renderTotal(earnings)
        ) : (
          <View aria-hidden style={styles.total}>
            <AppText variant="display" color="onPrimary" fixedSize>
              ₱ –
            </AppText>
            <AppText variant="caption" color="onPrimary" fixedSize>
              Total fees
            </AppText>
          </View>
        )}
      </View>
      {isSheetOpen && (
        <PeriodSheet
          selection={selection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.xs},
  total: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
