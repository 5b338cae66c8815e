import {StyleSheet, View} from 'react-native';

import {useToday} from '../../context/TodayProvider';
import {formatDayLabel} from '../../domain/dateText';
import type {TimeRange} from '../../domain/period';
import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';

export function DayHeader({day, caption}: {day: TimeRange; caption?: string}) {
  const today = useToday();
  return (
    <View accessible role="heading" style={styles.header}>
      <AppText variant="label" color="secondaryText">
        {formatDayLabel(day.startMs, today)}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
