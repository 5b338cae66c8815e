import {makeStyles} from '@rneui/themed';
import dayjs from 'dayjs';
import {createContext} from 'react';

import {useToday} from '../../context/TodayProvider';
import {useRequiredContext} from '../../context/useRequiredContext';
import {formatAbbreviatedPesos, formatCentavos} from '../../domain/money';
import {
  containsInstant,
  getPeriodRange,
  type TimeRange,
} from '../../domain/period';
import {getPeriodFee, type PeriodFees} from '../../domain/totals';
import {MIN_TOUCH_SIZE, RADIUS} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Touchable} from '../inputs/Touchable';

export interface CalendarDayOptions {
  selection: TimeRange | null;
  onSelectDay: (day: TimeRange) => void;
  /** Shown under the dates. */
  dailyFees?: readonly PeriodFees[];
}

/** react-native-calendars passes no custom props to its day component. */
export const CalendarDayContext = createContext<CalendarDayOptions | null>(
  null,
);

export function CalendarDay({date}: {date?: {dateString: string}}) {
  const styles = useStyles();
  const today = useToday();
  const {selection, onSelectDay, dailyFees} = useRequiredContext(
    CalendarDayContext,
    'CalendarDayContext',
  );
  const localDate = dayjs(date?.dateString);
  const day = getPeriodRange('day', localDate.valueOf());
  const feeCentavos = getPeriodFee(dailyFees ?? [], day);
  const isToday = day.startMs === today.startMs;
  const isSelected =
    selection !== null && containsInstant(selection, day.startMs);
  const isSelectionEdge =
    day.startMs === selection?.startMs || day.endMs === selection?.endMs;
  const dateColor = isToday ? 'accent' : 'text';
  const label = [
    localDate.format('MMMM D, YYYY'),
    feeCentavos > 0 && `fees ${formatCentavos(feeCentavos)}`,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityState={{selected: isSelected}}
      disabled={day.startMs > today.startMs}
      onPress={() => onSelectDay(day)}
      style={[
        styles.day,
        isSelected && styles.selected,
        isSelectionEdge && styles.selectionEdge,
      ]}>
      <AppText
        variant={isToday ? 'strong' : 'medium'}
        color={isSelectionEdge ? 'onPrimary' : dateColor}
        fixedSize>
        {localDate.date()}
      </AppText>
      {dailyFees && (
        <AppText
          variant="small"
          color={isSelectionEdge ? 'onPrimary' : 'success'}
          allowFontScaling={false}
          style={styles.fees}>
          {feeCentavos > 0 ? `+${formatAbbreviatedPesos(feeCentavos)}` : ''}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  day: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: {backgroundColor: colors.accentTint},
  selectionEdge: {borderRadius: RADIUS.card, backgroundColor: colors.primary},
  fees: {height: 16, letterSpacing: -0.3},
}));
