import {lazy, Suspense} from 'react';
import {StyleSheet, View} from 'react-native';

import {useToday} from '../../context/TodayProvider';
import {formatMonthAndYear} from '../../domain/dateText';
import {getPeriodRange} from '../../domain/period';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {LoadingState} from '../feedback/LoadingState';
import {CalendarDayContext, type CalendarDayOptions} from './CalendarDay';
import {PeriodStepper} from './PeriodStepper';

// Lazy, so that react-native-calendars is not evaluated at startup.
const DayGrid = lazy(() => import('./DayGrid'));

/** Six weeks and the weekday row, so the height is the same for every month. */
export const CALENDAR_GRID_HEIGHT = 6 * MIN_TOUCH_SIZE + 22;

interface MonthCalendarProps extends CalendarDayOptions {
  /** Any instant of the visible month. */
  monthMs: number;
  onChangeMonth: (monthMs: number) => void;
  onPressTitle?: () => void;
}

/** Days after today are disabled. */
export function MonthCalendar({
  monthMs,
  onChangeMonth,
  onPressTitle,
  ...dayOptions
}: MonthCalendarProps) {
  const today = useToday();
  return (
    <View>
      <PeriodStepper
        unit="month"
        title={formatMonthAndYear(monthMs)}
        hasNext={getPeriodRange('month', monthMs).endMs <= today.startMs}
        onStep={offset =>
          onChangeMonth(getPeriodRange('month', monthMs, offset).startMs)
        }
        onPressTitle={onPressTitle}
      />
      <View style={styles.grid}>
        <CalendarDayContext value={dayOptions}>
          <Suspense fallback={<LoadingState />}>
            <DayGrid monthMs={monthMs} />
          </Suspense>
        </CalendarDayContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({grid: {minHeight: CALENDAR_GRID_HEIGHT}});
