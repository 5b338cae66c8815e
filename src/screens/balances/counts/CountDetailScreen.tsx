import {useState} from 'react';

import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {AppButton} from '../../../components/inputs/AppButton';
import {ButtonRow} from '../../../components/inputs/ButtonRow';
import {ListCard} from '../../../components/layout/ListCard';
import {MenuRow} from '../../../components/layout/MenuRow';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSettings} from '../../../context/SettingsContext';
import {useShowSnackbar} from '../../../context/SnackbarProvider';
import {useToday} from '../../../context/TodayProvider';
import {hasMismatch} from '../../../domain/count';
import {formatCountReport} from '../../../domain/countText';
import {formatDayAndTime} from '../../../domain/dateText';
import {useCountReport, useDeleteLatestCount} from '../../../hooks/useCounts';
import {useTextActions} from '../../../hooks/useTextActions';
import type {StackScreenProps} from '../../../navigation/routes';
import {ActivityCard} from './ActivityCard';
import {SnapshotCard} from './SnapshotCard';

export function CountDetailScreen({
  navigation,
  route,
}: StackScreenProps<'CountDetail'>) {
  const {countedAt} = route.params;
  const today = useToday();
  const {wallets} = useSettings();
  const showSnackbar = useShowSnackbar();
  const {shareText} = useTextActions();
  const query = useCountReport(countedAt);
  const deleteMutation = useDeleteLatestCount();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const title = `Count · ${formatDayAndTime(countedAt, today)}`;

  if (!query.isSuccess) {
    return (
      <Screen header={title}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  async function deleteCount() {
    await deleteMutation.mutateAsync(countedAt);
    showSnackbar({text: 'Count deleted'});
    navigation.goBack();
  }

  const report = query.data;
  return (
    <Screen
      header={title}
      footer={
        <ButtonRow>
          <AppButton
            variant="outline"
            icon="share"
            label="Share"
            onPress={() => shareText(formatCountReport(report, wallets))}
          />
          <AppButton label="Done" onPress={navigation.goBack} />
        </ButtonRow>
      }>
      <ScreenScrollView>
        {hasMismatch(report) && (
          <ListCard>
            <MenuRow
              icon={{icon: 'playlist-add', tone: 'warning'}}
              title="Add missed transaction"
              subtitle="One you forgot to log can explain the difference"
              onPress={() =>
                navigation.navigate('AddMissedTransaction', {countedAt})
              }
            />
          </ListCard>
        )}
        {report.snapshots.map(snapshot => (
          <SnapshotCard key={snapshot.id} snapshot={snapshot} />
        ))}
        <ActivityCard
          activity={report.activity}
          pendingTotals={report.pendingTotals}
        />
        {report.isLatest && (
          <ListCard>
            <MenuRow
              icon="delete"
              title="Delete count"
              isDestructive
              onPress={() => setIsConfirmingDelete(true)}
            />
          </ListCard>
        )}
      </ScreenScrollView>
      {isConfirmingDelete && (
        <ConfirmSheet
          icon="delete"
          title="Delete this count?"
          message="Your balances go back to what they were without it. No transaction changes."
          confirmLabel="Delete"
          onConfirm={deleteCount}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
