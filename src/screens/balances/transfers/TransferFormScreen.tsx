import {useState} from 'react';
import {Keyboard} from 'react-native';

import {Notice} from '../../../components/feedback/Notice';
import {SaveErrorNotice} from '../../../components/feedback/SaveErrorNotice';
import {AppButton} from '../../../components/inputs/AppButton';
import {MoneyField} from '../../../components/inputs/MoneyField';
import {TextField} from '../../../components/inputs/TextField';
import {Card} from '../../../components/layout/Card';
import {ListCard} from '../../../components/layout/ListCard';
import {MenuRow} from '../../../components/layout/MenuRow';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {ScrollAnchor} from '../../../components/layout/ScrollAnchor';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {DateTimeSheet} from '../../../components/sheets/DateTimeSheet';
import {DiscardSheet} from '../../../components/sheets/DiscardSheet';
import {useToday} from '../../../context/TodayProvider';
import {formatDayAndTime} from '../../../domain/dateText';
import type {StackScreenProps} from '../../../navigation/routes';
import {TransferAccountsCard} from './TransferAccountsCard';
import {useTransferForm} from './useTransferForm';

type SheetName = 'date' | 'delete';

export function TransferFormScreen({route}: StackScreenProps<'TransferForm'>) {
  const original = route.params?.transfer ?? null;
  const today = useToday();
  const form = useTransferForm(original);
  const {draft, errorState, changeDraft} = form;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  function openSheet(name: SheetName) {
    Keyboard.dismiss();
    setSheetName(name);
  }

  return (
    <Screen
      header={original ? 'Edit money move' : 'Move money'}
      footer={
        <>
          <SaveErrorNotice error={form.saveError} />
          <AppButton
            label="Save"
            isBusy={form.isBusy}
            onPress={form.saveTransfer}
          />
        </>
      }>
      <ScreenScrollView>
        {form.countedNote !== null && (
          <Notice tone="accent" message={form.countedNote} />
        )}
        <TransferAccountsCard form={form} />
        <Card>
          <MoneyField
            name="amountText"
            label="Amount"
            errorState={errorState}
            value={draft.amountText}
            onChangeText={amountText => changeDraft({amountText})}
          />
          <MoneyField
            name="costText"
            label="Cost"
            placeholder="What you paid to move it, if any"
            errorState={errorState}
            value={draft.costText}
            onChangeText={costText => changeDraft({costText})}
          />
          <ScrollAnchor name="notesText" request={errorState.scrollRequest}>
            <TextField
              label="Notes"
              placeholder="Optional"
              value={draft.notesText}
              error={errorState.errors.notesText}
              onChangeText={notesText => changeDraft({notesText})}
            />
          </ScrollAnchor>
        </Card>
        <ListCard>
          <MenuRow
            icon="schedule"
            title="Date and time"
            subtitle={
              draft.occurredAt === null
                ? 'Now'
                : formatDayAndTime(draft.occurredAt, today)
            }
            onPress={() => openSheet('date')}
          />
          {original && (
            <MenuRow
              icon="delete"
              title="Delete money move"
              isDestructive
              onPress={() => openSheet('delete')}
            />
          )}
        </ListCard>
      </ScreenScrollView>
      {sheetName === 'date' && (
        <DateTimeSheet
          instantMs={draft.occurredAt}
          onSelect={occurredAt => changeDraft({occurredAt})}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === 'delete' && (
        <ConfirmSheet
          icon="delete"
          title="Delete this money move?"
          message="It is removed for good."
          confirmLabel="Delete"
          onConfirm={form.deleteTransfer}
          onClose={() => setSheetName(null)}
        />
      )}
      <DiscardSheet guard={form.guard} />
    </Screen>
  );
}
