import {type SetStateAction, useCallback, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';

import type {ScrollRequest} from '../../../components/layout/ScrollAnchor';
import {useSettings} from '../../../context/SettingsContext';
import {type DraftInput, parseDraft} from '../../../domain/draftValidation';
import {
  OPTIONAL_FIELDS,
  type OptionalField,
} from '../../../domain/fieldSetting';
import {applyKeypadKey, formatKeypadText} from '../../../domain/keypad';
import {type FormErrors, getFirstErrorName} from '../../../domain/parseResult';
import type {Transaction} from '../../../domain/transaction';
import {
  type DraftContext,
  getDraftWallet,
  type TransactionDraft,
} from '../../../domain/transactionDraft';
import {useDraftState} from './useDraftState';

const NO_ERRORS: FormErrors<DraftInput> = {};

export type TransactionFormState = ReturnType<typeof useTransactionForm>;

/** The draft, the input that receives typing, and the validation errors. */
export function useTransactionForm(
  initialDraft: TransactionDraft,
  {original, countedAt}: Omit<DraftContext, 'settings'>,
  isSaving: () => boolean,
) {
  const settings = useSettings();
  const [enteredDraft, draftActions] = useDraftState(initialDraft, isSaving);
  const [activeInput, setActiveInput] = useState<DraftInput>('AMOUNT');
  // While true, the next key replaces the fee instead of appending to it.
  const [isFeeSelected, setIsFeeSelected] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest | null>(
    null,
  );

  const context: DraftContext = useMemo(
    () => ({settings, original, countedAt}),
    [settings, original, countedAt],
  );
  const walletId = getDraftWallet(enteredDraft, context).id;
  const draft = useMemo(
    () => ({...enteredDraft, walletId}),
    [enteredDraft, walletId],
  );

  // Created once, so that a key does not re-render the form's memoized parts.
  const actions = useMemo(() => {
    const {updateDraft, setDraft, createNextDraft} = draftActions;

    function changeDraft(changes: Partial<TransactionDraft>) {
      updateDraft(current => ({...current, ...changes}));
    }

    function activateAmount() {
      Keyboard.dismiss();
      setActiveInput('AMOUNT');
    }

    function returnToAmount() {
      activateAmount();
      setScrollRequest({anchorName: 'TOP'});
    }

    return {
      updateDraft,
      changeDraft,
      createNextDraft,
      activateAmount,
      activateInput(input: DraftInput) {
        setActiveInput(input);
        setIsFeeSelected(input === 'FEE');
      },
      changeFieldText(field: OptionalField, text: string) {
        updateDraft(current => ({
          ...current,
          fieldTexts: {...current.fieldTexts, [field]: text},
        }));
      },
      changeFeeText(manualFeeText: string) {
        changeDraft({manualFeeText});
        setIsFeeSelected(false);
      },
      selectAmount(amountCentavos: number) {
        changeDraft({amountText: formatKeypadText(amountCentavos)});
        returnToAmount();
      },
      scrollToFields() {
        setScrollRequest({anchorName: 'FIELDS'});
      },
      resetForm(nextDraft: SetStateAction<TransactionDraft>) {
        setDraft(nextDraft);
        setShowsErrors(false);
        returnToAmount();
      },
    };
  }, [draftActions]);

  const pressKey = useCallback(
    (key: string) => {
      // Type-ahead starts with the amount, as a new form does.
      const isFeeKey = activeInput === 'FEE' && !isSaving();
      draftActions.updateDraft(current => {
        if (!isFeeKey) {
          return {
            ...current,
            amountText: applyKeypadKey(current.amountText, key),
          };
        }
        const feeText = isFeeSelected ? '' : (current.manualFeeText ?? '');
        return {...current, manualFeeText: applyKeypadKey(feeText, key)};
      });
      setIsFeeSelected(false);
      // The keypad stays active while its input is scrolled out of view.
      setScrollRequest({anchorName: 'TOP'});
    },
    [activeInput, isFeeSelected, isSaving, draftActions],
  );

  /** Returns the transaction, or shows the errors and returns null. */
  function validateDraft(): Transaction | null {
    draftActions.clearTypeAhead();
    const {value, errors} = parseDraft(draft, context, Date.now());
    if (!value) {
      setShowsErrors(true);
      const errorName = getFirstErrorName(errors);
      if (errorName === 'AMOUNT') {
        actions.activateAmount();
      }
      setScrollRequest({
        anchorName: OPTIONAL_FIELDS.find(field => field === errorName) ?? 'TOP',
      });
    }
    return value;
  }

  return {
    draft,
    context,
    activeInput,
    isFeeSelected: isFeeSelected && activeInput === 'FEE',
    errors: showsErrors
      ? parseDraft(draft, context, Date.now()).errors
      : NO_ERRORS,
    scrollRequest,
    actions,
    pressKey,
    validateDraft,
  };
}
