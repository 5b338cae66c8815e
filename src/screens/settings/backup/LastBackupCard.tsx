import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconCircle} from '../../../components/IconCircle';
import {Card} from '../../../components/layout/Card';
import {useSettings} from '../../../context/SettingsContext';
import {useToday} from '../../../context/TodayProvider';
import {isBackupOverdue} from '../../../domain/backupReminder';
import {formatDayAndTime} from '../../../domain/dateText';
import {formatCount} from '../../../domain/text';
import {SPACING} from '../../../theme/metrics';

/** `transactionCount` is undefined while it loads. */
export function LastBackupCard({
  transactionCount,
}: {
  transactionCount: number | undefined;
}) {
  const {lastBackupAt} = useSettings().appMeta;
  const today = useToday();
  const isOverdue = isBackupOverdue(lastBackupAt, Date.now());
  return (
    <Card style={styles.card}>
      <IconCircle
        icon={isOverdue ? 'gpp-maybe' : 'verified-user'}
        tone={isOverdue ? 'warning' : 'success'}
        size={52}
      />
      <View accessible style={styles.text}>
        <AppText variant="caption" color="secondaryText">
          Last backup
        </AppText>
        <AppText variant="title">
          {lastBackupAt === null
            ? 'No backup yet'
            : formatDayAndTime(lastBackupAt, today)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {transactionCount === undefined
            ? 'Counting transactions…'
            : `${formatCount(transactionCount, 'transaction')} on this phone`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.lg,
  },
  text: {flex: 1},
});
