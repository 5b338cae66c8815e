import dayjs from 'dayjs';
import {StyleSheet, View} from 'react-native';
// The package root also bundles its agenda and timeline: 435 KiB more bytecode.
import Calendar from 'react-native-calendars/src/calendar';

import {usePalette} from '../../theme/appTheme';
import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {CalendarDay} from './CalendarDay';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function WeekdayHeader() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map(weekday => (
        <AppText
          key={weekday}
          variant="caption"
          color="secondaryText"
          align="center"
          fixedSize
          style={styles.weekday}>
          {weekday}
        </AppText>
      ))}
    </View>
  );
}

export default function DayGrid({monthMs}: {monthMs: number}) {
  const palette = usePalette();
  const firstDate = dayjs(monthMs).format('YYYY-MM-01');
  return (
    <Calendar
      // Calendar reads its month and theme only when it mounts.
      key={`${firstDate} ${palette.card}`}
      current={firstDate}
      hideExtraDays
      customHeader={WeekdayHeader}
      dayComponent={CalendarDay}
      theme={{calendarBackground: palette.card, weekVerticalMargin: 0}}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin makes each day 48 dp wide in a 360 dp sheet.
  calendar: {paddingLeft: 0, paddingRight: 0, marginHorizontal: -SPACING.sm},
  weekdays: {flexDirection: 'row', paddingBottom: SPACING.xs},
  weekday: {flex: 1},
});
