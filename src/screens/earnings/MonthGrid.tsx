import {makeStyles} from '@rneui/themed';
import dayjs from 'dayjs';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {CALENDAR_GRID_HEIGHT} from '../../components/calendar/MonthCalendar';
import {PeriodStepper} from '../../components/calendar/PeriodStepper';
import {Touchable} from '../../components/inputs/Touchable';
import {useToday} from '../../context/TodayProvider';
import {formatMonthAndYear} from '../../domain/dateText';
import {formatAbbreviatedPesos, formatCentavos} from '../../domain/money';
import {
  containsInstant,
  getPeriodRange,
  listMonthsOfYear,
  type TimeRange,
} from '../../domain/period';
import {getPeriodFee, type PeriodFees} from '../../domain/totals';
import {RADIUS, SPACING} from '../../theme/metrics';

interface MonthGridProps {
  /** Any instant of the visible year. */
  yearMs: number;
  onChangeYear: (yearMs: number) => void;
  selectedMs: number;
  monthlyFees: readonly PeriodFees[];
  onSelectMonth: (month: TimeRange) => void;
}

export function MonthGrid({
  yearMs,
  onChangeYear,
  selectedMs,
  monthlyFees,
  onSelectMonth,
}: MonthGridProps) {
  const styles = useStyles();
  const today = useToday();
  const year = dayjs(yearMs).year();

  function renderMonth(month: TimeRange) {
    const feeCentavos = getPeriodFee(monthlyFees, month);
    const isSelected = containsInstant(month, selectedMs);
    const name = formatMonthAndYear(month.startMs);
    return (
      <Touchable
        key={month.startMs}
        aria-label={
          feeCentavos > 0
            ? `${name}, fees ${formatCentavos(feeCentavos)}`
            : name
        }
        accessibilityState={{selected: isSelected}}
        disabled={month.startMs > today.startMs}
        onPress={() => onSelectMonth(month)}
        style={styles.touchTarget}>
        <View style={[styles.month, isSelected && styles.selectedMonth]}>
          <AppText
            variant="medium"
            color={isSelected ? 'onPrimary' : 'text'}
            fixedSize>
            {dayjs(month.startMs).format('MMM')}
          </AppText>
          {feeCentavos > 0 && (
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'success'}
              fixedSize>
              {`+${formatAbbreviatedPesos(feeCentavos)}`}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <PeriodStepper
        unit="year"
        title={String(year)}
        hasNext={year < dayjs(today.startMs).year()}
        onStep={offset =>
          onChangeYear(getPeriodRange('month', yearMs, offset * 12).startMs)
        }
      />
      <View style={styles.grid}>
        {listMonthsOfYear(yearMs).map(renderMonth)}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs},
  touchTarget: {
    width: '33.3%',
    height: CALENDAR_GRID_HEIGHT / 4,
    padding: SPACING.xs,
  },
  month: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedMonth: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
