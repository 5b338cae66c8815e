import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/layout/ListCard';
import {MenuRow} from '../../components/layout/MenuRow';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {Section} from '../../components/layout/Section';
import {useSettings} from '../../context/SettingsContext';
import {useToday} from '../../context/TodayProvider';
import {findLastCountedAt} from '../../domain/balance';
import {formatInlineDayAndTime} from '../../domain/dateText';
import type {FieldSetting} from '../../domain/fieldSetting';
import {useBalances} from '../../hooks/useBalances';
import type {TabScreenProps} from '../../navigation/routes';
import {
  APPEARANCE_LABELS,
  INDEPENDENCE_TEXT,
  VERSION_TEXT,
} from './settingsText';

function describeFieldSettings(fieldSettings: readonly FieldSetting[]): string {
  const visibleCount = fieldSettings.filter(({visible}) => visible).length;
  const requiredCount = fieldSettings.filter(({required}) => required).length;
  return `${visibleCount || 'None'} shown, ${requiredCount || 'none'} required`;
}

export function SettingsMenuScreen({navigation}: TabScreenProps<'Settings'>) {
  const today = useToday();
  const {wallets, fieldSettings, appMeta} = useSettings();
  const {data: balances} = useBalances();
  const lastCountedAt = findLastCountedAt(balances ?? []);
  const balancesSubtitle =
    lastCountedAt === null
      ? 'Not set up'
      : `Last counted ${formatInlineDayAndTime(lastCountedAt, today)}`;
  const backupSubtitle =
    appMeta.lastBackupAt === null
      ? 'No backup yet'
      : `Last backup ${formatInlineDayAndTime(appMeta.lastBackupAt, today)}`;
  const activeWalletNames = wallets
    .filter(({active}) => active)
    .map(({name}) => name);

  return (
    <Screen header="Settings">
      <ScreenScrollView>
        <Section title="Counter">
          <ListCard>
            <MenuRow
              icon="account-balance-wallet"
              title="Wallets"
              subtitle={activeWalletNames.join(', ')}
              onPress={() => navigation.navigate('Wallets')}
            />
            <MenuRow
              icon="tune"
              title="Field Settings"
              subtitle={describeFieldSettings(fieldSettings)}
              onPress={() => navigation.navigate('FieldSettings')}
            />
            <MenuRow
              icon="payments"
              title="Balances"
              subtitle={balances ? balancesSubtitle : 'Cash drawer and wallets'}
              onPress={() => navigation.navigate('Balances')}
            />
          </ListCard>
        </Section>
        <Section title="Your records">
          <ListCard>
            <MenuRow
              icon="settings-backup-restore"
              title="Backup & Restore"
              subtitle={backupSubtitle}
              onPress={() => navigation.navigate('Backup')}
            />
            <MenuRow
              icon="table-view"
              title="Export spreadsheet"
              subtitle="CSV for any dates"
              onPress={() => navigation.navigate('ExportSpreadsheet')}
            />
          </ListCard>
        </Section>
        <Section title="App">
          <ListCard>
            <MenuRow
              icon="dark-mode"
              title="Appearance"
              subtitle={APPEARANCE_LABELS[appMeta.appearance]}
              onPress={() => navigation.navigate('Appearance')}
            />
            <MenuRow
              icon="info"
              title="About Talakita"
              subtitle={VERSION_TEXT}
              onPress={() => navigation.navigate('About')}
            />
          </ListCard>
        </Section>
        <AppText variant="caption" color="secondaryText" align="center">
          {INDEPENDENCE_TEXT}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
