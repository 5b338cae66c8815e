import dayjs from 'dayjs';
import {useMemo, useState} from 'react';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {MonthCalendar} from '../../components/calendar/MonthCalendar';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {AppButton} from '../../components/inputs/AppButton';
import {ButtonRow} from '../../components/inputs/ButtonRow';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {useToday} from '../../context/TodayProvider';
import {formatCentavos} from '../../domain/money';
import {
  listDaysOfMonth,
  listMonthsOfYear,
  type TimeRange,
} from '../../domain/period';
import {usePeriodFees} from '../../hooks/useEarnings';
import {MonthGrid} from './MonthGrid';
import type {PeriodSelection} from './usePeriodSelection';

interface PeriodSheetProps {
  selection: PeriodSelection;
  onClose: () => void;
}

export function PeriodSheet({selection, onClose}: PeriodSheetProps) {
  const {unit, period} = selection;
  const today = useToday();
  // In Day mode, the month grid navigates the calendar.
  const [gridUnit, setGridUnit] = useState(unit);
  const [visibleMs, setVisibleMs] = useState(period.startMs);
  const ranges = useMemo(
    () =>
      gridUnit === 'day'
        ? listDaysOfMonth(visibleMs)
        : listMonthsOfYear(visibleMs),
    [gridUnit, visibleMs],
  );
  const query = usePeriodFees(ranges);
  const periodFees = query.data ?? [];
  const totalFeeCentavos = periodFees.reduce(
    (sum, {feeCentavos}) => sum + feeCentavos,
    0,
  );

  function submitPeriod({startMs}: TimeRange) {
    selection.selectInstant(startMs);
    onClose();
  }

  function showMonth({startMs}: TimeRange) {
    setVisibleMs(startMs);
    setGridUnit('day');
  }

  function renderGrid() {
    if (query.isError) {
      return <QueryFallback query={query} />;
    }
    return gridUnit === 'day' ? (
      <MonthCalendar
        monthMs={visibleMs}
        onChangeMonth={setVisibleMs}
        onPressTitle={() => setGridUnit('month')}
        selection={period}
        dailyFees={periodFees}
        onSelectDay={submitPeriod}
      />
    ) : (
      <MonthGrid
        yearMs={visibleMs}
        onChangeYear={setVisibleMs}
        selectedMs={period.startMs}
        monthlyFees={periodFees}
        onSelectMonth={unit === 'month' ? submitPeriod : showMonth}
      />
    );
  }

  return (
    <BottomSheet
      title={`Pick a ${gridUnit}`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <View accessible>
            <AppText variant="caption" color="secondaryText" fixedSize>
              {`Fees in ${dayjs(visibleMs).format(gridUnit === 'day' ? 'MMMM' : 'YYYY')}`}
            </AppText>
            <AppText variant="heading" fixedSize>
              {query.isSuccess ? formatCentavos(totalFeeCentavos) : '…'}
            </AppText>
          </View>
          <AppButton
            variant="outline"
            label={unit === 'day' ? 'Today' : 'This month'}
            onPress={() => submitPeriod(today)}
          />
        </ButtonRow>
      }>
      {renderGrid()}
    </BottomSheet>
  );
}
