import {useNavigation} from '@react-navigation/native';

import {IconButton} from '../../components/inputs/IconButton';
import {ListCard} from '../../components/layout/ListCard';
import {MenuRow} from '../../components/layout/MenuRow';
import {useSettings} from '../../context/SettingsContext';
import {useToday} from '../../context/TodayProvider';
import {formatShortDate} from '../../domain/dateText';
import {useBackupReminder} from '../../hooks/useBackup';

export function BackupReminder() {
  const navigation = useNavigation();
  const today = useToday();
  const {lastBackupAt} = useSettings().appMeta;
  const {isVisible, dismissReminder} = useBackupReminder();
  if (!isVisible) {
    return null;
  }
  return (
    <ListCard>
      <MenuRow
        icon={{icon: 'gpp-maybe', tone: 'warning'}}
        title="Back up your records"
        subtitle={
          lastBackupAt === null
            ? 'They are only on this phone'
            : `Last backup ${formatShortDate(lastBackupAt, today)}`
        }
        onPress={() => navigation.navigate('Backup')}
        actions={
          <IconButton
            icon="close"
            label="Dismiss backup reminder"
            size={20}
            onPress={dismissReminder}
          />
        }
      />
    </ListCard>
  );
}
