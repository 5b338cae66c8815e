import {StackActions} from '@react-navigation/native';
import {useState} from 'react';

import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {SaveErrorNotice} from '../../../components/feedback/SaveErrorNotice';
import {AppButton} from '../../../components/inputs/AppButton';
import {useFormErrors} from '../../../components/inputs/useFormErrors';
import {Footnote} from '../../../components/layout/Footnote';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {DiscardSheet} from '../../../components/sheets/DiscardSheet';
import {useSettings} from '../../../context/SettingsContext';
import {useShowSnackbar} from '../../../context/SnackbarProvider';
import {listAccountIdsInUse} from '../../../domain/balance';
import {parseCountTexts} from '../../../domain/count';
import {useCountPreview, useSaveCount} from '../../../hooks/useCounts';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {ActivityCard} from './ActivityCard';
import {CountInputCard} from './CountInputCard';

/** Takes the starting balances if no account has a count yet. */
export function CloseDayScreen() {
  const {wallets} = useSettings();
  const showSnackbar = useShowSnackbar();
  const query = useCountPreview();
  const saveMutation = useSaveCount();
  const {runAction, error, isBusy} = useExclusiveAction();
  const [texts, setTexts] = useState<Partial<Record<string, string>>>({});
  const guard = useDiscardGuard(Object.values(texts).join(''), '');
  const balances = query.data?.balances ?? [];
  const accountIds = listAccountIdsInUse(wallets, balances);
  const {submitForm, ...errorState} = useFormErrors(
    parseCountTexts(accountIds, texts),
  );
  const isFirstCount = query.isSuccess && balances.length === 0;

  async function saveCount() {
    const entries = submitForm();
    if (entries) {
      const countedAt = await saveMutation.mutateAsync(entries);
      showSnackbar({text: 'Count saved'});
      guard.closeScreen(
        isFirstCount
          ? undefined
          : StackActions.replace('CountDetail', {countedAt}),
      );
    }
  }

  return (
    <Screen
      header={isFirstCount ? 'Starting balances' : 'Close the day'}
      footer={
        <>
          <SaveErrorNotice error={error} />
          <AppButton
            label="Save count"
            isBusy={isBusy}
            disabled={!query.isSuccess}
            onPress={() => runAction(saveCount)}
          />
        </>
      }>
      {query.isSuccess ? (
        <ScreenScrollView>
          {accountIds.map(accountId => (
            <CountInputCard
              key={accountId}
              accountId={accountId}
              expectedCentavos={
                balances.find(balance => balance.accountId === accountId)
                  ?.expectedCentavos ?? null
              }
              text={texts[accountId] ?? ''}
              errorState={errorState}
              onChangeText={text =>
                setTexts(current => ({...current, [accountId]: text}))
              }
            />
          ))}
          <Footnote>
            Leave a box empty to skip it. What you count is the next starting
            point.
          </Footnote>
          <ActivityCard
            activity={query.data.activity}
            pendingTotals={query.data.pendingTotals}
          />
        </ScreenScrollView>
      ) : (
        <QueryFallback query={query} />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
