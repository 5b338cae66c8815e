import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';

import {SaveErrorNotice} from '../../../components/feedback/SaveErrorNotice';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {ScrollAnchor} from '../../../components/layout/ScrollAnchor';
import {SPACING} from '../../../theme/metrics';
import {DuplicateSheet} from '../DuplicateSheet';
import type {CheckedSave} from '../useCheckedSave';
import {AmountCard} from './AmountCard';
import {DateButton} from './DateButton';
import {Keypad} from './Keypad';
import {OptionalFieldsCard} from './OptionalFieldsCard';
import {QuickAmounts} from './QuickAmounts';
import {useFieldsState} from './useFieldsState';
import {useKeypadLayout} from './useKeypadLayout';
import type {TransactionFormState} from './useTransactionForm';

interface TransactionFormProps {
  title: string;
  form: TransactionFormState;
  checkedSave: CheckedSave;
  saveButtons: ReactNode;
  headerAction?: ReactNode;
  /** Shown between the amount and the optional fields. */
  notice?: ReactNode;
}

/** The screen that adds and edits a transaction. `children` are its sheets. */
export function TransactionForm({
  title,
  form,
  checkedSave,
  saveButtons,
  headerAction,
  notice,
  children,
}: PropsWithChildren<TransactionFormProps>) {
  const {keyHeight, hasQuickAmountRow, coversFields} = useKeypadLayout();
  const fieldsState = useFieldsState(form);
  const {draft, activeInput} = form;
  const {activateAmount, changeDraft, selectAmount, scrollToFields} =
    form.actions;
  const isKeypadActive = activeInput === 'AMOUNT' || activeInput === 'FEE';

  // Android's back button hides the keyboard without blurring its input.
  useEffect(() => {
    if (isKeypadActive) {
      return undefined;
    }
    const subscription = KeyboardEvents.addListener(
      'keyboardDidHide',
      activateAmount,
    );
    return () => subscription.remove();
  }, [isKeypadActive, activateAmount]);

  return (
    <Screen
      showsSnackbarOverHeader
      header={
        <ScreenHeader
          title={title}
          actions={
            <>
              {headerAction}
              <DateButton
                instantMs={draft.occurredAt}
                onChange={occurredAt => changeDraft({occurredAt})}
              />
            </>
          }
        />
      }
      footer={
        <>
          <SaveErrorNotice error={checkedSave.error} />
          {isKeypadActive && (
            <View style={styles.keypad}>
              {hasQuickAmountRow && (
                <QuickAmounts txType={draft.txType} onSelect={selectAmount} />
              )}
              <Keypad
                keyHeight={keyHeight}
                onPressKey={form.pressKey}
                onPressMore={coversFields ? scrollToFields : undefined}
              />
            </View>
          )}
          {saveButtons}
        </>
      }>
      <ScreenScrollView contentStyle={styles.content}>
        <ScrollAnchor name="TOP" request={form.scrollRequest}>
          <AmountCard form={form} includesQuickAmounts={!hasQuickAmountRow} />
        </ScrollAnchor>
        {notice}
        <ScrollAnchor name="FIELDS" request={form.scrollRequest}>
          <OptionalFieldsCard form={fieldsState} />
        </ScrollAnchor>
      </ScreenScrollView>
      {checkedSave.duplicatePrompt && (
        <DuplicateSheet
          {...checkedSave.duplicatePrompt}
          confirmLabel="Save anyway"
        />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm, paddingVertical: SPACING.sm},
  keypad: {marginVertical: -SPACING.xs},
});
