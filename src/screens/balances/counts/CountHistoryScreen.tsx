import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../components/feedback/EmptyState';
import type {TonedIcon} from '../../../components/IconCircle';
import {DayGroupedList} from '../../../components/layout/DayGroupedList';
import {MenuRow} from '../../../components/layout/MenuRow';
import {Screen} from '../../../components/layout/Screen';
import {describeDifference} from '../../../domain/balanceText';
import type {CountSummary} from '../../../domain/count';
import {formatTimeOfDay} from '../../../domain/dateText';
import {formatCount} from '../../../domain/text';
import {useCountPages} from '../../../hooks/useCounts';
import type {StackScreenProps} from '../../../navigation/routes';
import {SPACING} from '../../../theme/metrics';

function describeResult({shortCentavos, overCentavos}: CountSummary): {
  title: string;
  icon: TonedIcon;
} {
  if (shortCentavos === null || overCentavos === null) {
    return {title: 'Starting balances', icon: {icon: 'flag', tone: 'accent'}};
  }
  const differences = [-shortCentavos, overCentavos].filter(
    centavos => centavos !== 0,
  );
  if (differences.length === 0) {
    return {
      title: describeDifference(0),
      icon: {icon: 'check', tone: 'success'},
    };
  }
  return {
    title: differences.map(describeDifference).join(', '),
    icon: {
      icon: 'priority-high',
      tone: shortCentavos > 0 ? 'error' : 'warning',
    },
  };
}

export function CountHistoryScreen({
  navigation,
}: StackScreenProps<'CountHistory'>) {
  const query = useCountPages();
  return (
    <Screen header="Count history">
      <DayGroupedList
        query={query}
        emptyState={
          <EmptyState
            icon="history"
            title="No counts yet"
            message="Each time you close the day, the count is kept here."
          />
        }
        renderRecord={count => (
          <View style={styles.row}>
            <MenuRow
              {...describeResult(count)}
              subtitle={`${formatTimeOfDay(count.occurredAt)} · ${formatCount(count.accountCount, 'balance')} counted`}
              onPress={() =>
                navigation.navigate('CountDetail', {
                  countedAt: count.occurredAt,
                })
              }
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({row: {paddingHorizontal: SPACING.md}});
