import {EmptyState} from '../../../components/feedback/EmptyState';
import {AppButton} from '../../../components/inputs/AppButton';
import {DayGroupedList} from '../../../components/layout/DayGroupedList';
import {Screen} from '../../../components/layout/Screen';
import {useTransferPages} from '../../../hooks/useTransfers';
import type {StackScreenProps} from '../../../navigation/routes';
import {TransferRow} from './TransferRow';

export function TransfersScreen({navigation}: StackScreenProps<'Transfers'>) {
  const query = useTransferPages();
  return (
    <Screen
      header="Money moves"
      footer={
        <AppButton
          label="Move money"
          icon="swap-horiz"
          onPress={() => navigation.navigate('TransferForm')}
        />
      }>
      <DayGroupedList
        query={query}
        emptyState={
          <EmptyState
            icon="swap-horiz"
            title="No money moves yet"
            message="Log top-ups, withdrawals and your own money here, so your balances stay right."
          />
        }
        renderRecord={transfer => (
          <TransferRow
            transfer={transfer}
            onPress={() => navigation.navigate('TransferForm', {transfer})}
          />
        )}
      />
    </Screen>
  );
}
