import {Notice} from '../../components/feedback/Notice';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import type {TxType} from '../../domain/transaction';
import {useEarningsReport} from '../../hooks/useEarnings';
import type {TabScreenProps} from '../../navigation/routes';
import {BreakdownCards} from './BreakdownCards';
import {ChartCard} from './ChartCard';
import {CostsCard} from './CostsCard';
import {EarningsHeader} from './EarningsHeader';
import {TotalsCard} from './TotalsCard';
import {usePeriodSelection} from './usePeriodSelection';

export function EarningsScreen({navigation}: TabScreenProps<'Earnings'>) {
  const selection = usePeriodSelection();
  const query = useEarningsReport(
    selection.unit,
    selection.period,
    selection.chartEndMs,
  );
  const report = query.isSuccess ? query.data : null;

  function openTransactions(filter?: {walletId?: string; txType?: TxType}) {
    navigation.navigate('Search', {range: selection.period, ...filter});
  }

  return (
    <Screen
      header={
        <EarningsHeader
          selection={selection}
          earnings={report?.earnings}
          onPressTotal={openTransactions}
        />
      }>
      <ScreenScrollView>
        {report ? (
          <>
            <TotalsCard
              totals={report.earnings.totals}
              onPress={openTransactions}
            />
            {report.earnings.totals.transactionCount === 0 && (
              <Notice
                tone="accent"
                message={`No transactions for this ${report.unit}. The fees you log add up here.`}
              />
            )}
            <ChartCard
              unit={report.unit}
              bars={report.chartFees}
              selectedPeriod={selection.period}
              onSelect={selection.selectInstant}
            />
            <CostsCard earnings={report.earnings} />
            <BreakdownCards
              earnings={report.earnings}
              onPressRow={openTransactions}
            />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
