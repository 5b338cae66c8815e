import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {SaveErrorNotice} from '../../../components/feedback/SaveErrorNotice';
import {AppButton} from '../../../components/inputs/AppButton';
import {DateSelectionRow} from '../../../components/inputs/DateSelectionRow';
import {Card} from '../../../components/layout/Card';
import {Footnote} from '../../../components/layout/Footnote';
import {ListCard} from '../../../components/layout/ListCard';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {ValueRow} from '../../../components/layout/ValueRow';
import {useSettings} from '../../../context/SettingsContext';
import {useShowSnackbar} from '../../../context/SnackbarProvider';
import {useToday} from '../../../context/TodayProvider';
import {getAccountName} from '../../../domain/account';
import {
  type DateSelection,
  resolveDateSelection,
} from '../../../domain/dateSelection';
import {getFeeRule} from '../../../domain/feeRule';
import {describeFeeFormula} from '../../../domain/feeRuleText';
import {groupDigits} from '../../../domain/text';
import {TX_TYPE_LABELS} from '../../../domain/transaction';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useRecalculation} from '../../../hooks/useFeeRules';
import type {StackScreenProps} from '../../../navigation/routes';
import {RecalculationPreview, SkippedNotice} from './RecalculationPreview';

export function ApplyFeeRuleScreen({
  navigation,
  route,
}: StackScreenProps<'ApplyFeeRule'>) {
  const {walletId, txType} = route.params;
  const today = useToday();
  const {wallets, feeRules} = useSettings();
  const showSnackbar = useShowSnackbar();
  const {runAction, error} = useExclusiveAction();
  const [dates, setDates] = useState<DateSelection>({kind: 'TODAY'});
  const rule = getFeeRule(feeRules, walletId, txType);
  const {preview, previewQuery, mutation, changedCount} = useRecalculation(
    rule,
    resolveDateSelection(dates, today),
  );
  const expectedCount = preview?.changedCount ?? 0;
  const resultText =
    mutation.data && `${groupDigits(mutation.data.changedCount)} updated`;

  useAnnouncement(resultText);
  usePreventRemove(mutation.isPending, () =>
    showSnackbar({text: 'Wait until the fees are updated', isError: true}),
  );

  async function updateFees() {
    await mutation.mutateAsync();
  }

  if (mutation.data && resultText) {
    return (
      <Screen
        header="Apply to existing"
        footer={
          <AppButton
            label="Done"
            onPress={() => navigation.popTo('Wallet', {walletId})}
          />
        }>
        <ScreenScrollView>
          <Card>
            <EmptyState
              icon="check"
              tone="success"
              title={resultText}
              message="Manual fees were not changed."
            />
          </Card>
          <SkippedNotice skippedCount={mutation.data.skippedCount} />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      header="Apply to existing"
      footer={
        mutation.isPending ? (
          <ProgressBar
            label="Updating fees"
            fraction={Math.min(1, changedCount / expectedCount)}
          />
        ) : (
          <>
            <SaveErrorNotice error={error} />
            <AppButton
              label="Update fees"
              disabled={expectedCount === 0}
              onPress={() => runAction(updateFees)}
            />
          </>
        )
      }>
      <ScreenScrollView>
        <ListCard>
          <ValueRow
            label={`${getAccountName(walletId, wallets)} · ${TX_TYPE_LABELS[txType]}`}
            value={describeFeeFormula(rule)}
          />
          <DateSelectionRow
            selection={dates}
            onSelect={setDates}
            disabled={mutation.isPending}
          />
        </ListCard>
        {preview ? (
          <RecalculationPreview summary={preview} />
        ) : (
          <QueryFallback query={previewQuery} />
        )}
        <Footnote>Manual fees and voided transactions never change.</Footnote>
      </ScreenScrollView>
    </Screen>
  );
}
