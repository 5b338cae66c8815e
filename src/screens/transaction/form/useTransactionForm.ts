import {type SetStateAction, useCallback, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';

import type {ScrollRequest} from '../../../components/layout/ScrollAnchor';
import {useSettings} from '../../../context/SettingsContext';
import {type DraftInput, parseDraft} from '../../../domain/draftValidation';
import {
  OPTIONAL_FIELDS,
  type OptionalField,
} from '../../../domain/fieldSetting';
import {applyKeypadKey} from '../../../domain/keypad';
import {getFirstErrorName} from '../../../domain/parseResult';
import type {Transaction} from '../../../domain/transaction';
import {
  type DraftContext,
  getDraftWallet,
  type TransactionDraft,
} from '../../../domain/transactionDraft';

export type TransactionFormState = ReturnType<typeof useTransactionForm>;

/** The draft, the input that receives typing, and the validation errors. */
export function useTransactionForm(
  initialDraft: TransactionDraft,
  options: Omit<DraftContext, 'settings'>,
) {
  const context = {...options, settings: useSettings()};
  const [enteredDraft, updateDraft] = useState(initialDraft);
  const [activeInput, setActiveInput] = useState<DraftInput>('AMOUNT');
  // While true, the next key replaces the fee instead of appending to it.
  const [isFeeSelected, setIsFeeSelected] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest | null>(
    null,
  );

  const walletId = getDraftWallet(enteredDraft, context).id;
  const draft = useMemo(
    () => ({...enteredDraft, walletId}),
    [enteredDraft, walletId],
  );

  function changeDraft(changes: Partial<TransactionDraft>) {
    updateDraft(current => ({...current, ...changes}));
  }

  function changeFieldText(field: OptionalField, text: string) {
    updateDraft(current => ({
      ...current,
      fieldTexts: {...current.fieldTexts, [field]: text},
    }));
  }

  function changeFeeText(manualFeeText: string) {
    changeDraft({manualFeeText});
    setIsFeeSelected(false);
  }

  function activateInput(input: DraftInput) {
    setActiveInput(input);
    setIsFeeSelected(input === 'FEE');
  }

  const activateAmount = useCallback(() => {
    Keyboard.dismiss();
    setActiveInput('AMOUNT');
  }, []);

  const returnToTop = useCallback(() => {
    activateAmount();
    setScrollRequest({anchorName: 'TOP'});
  }, [activateAmount]);

  const resetForm = useCallback(
    (nextDraft: SetStateAction<TransactionDraft>) => {
      updateDraft(nextDraft);
      setShowsErrors(false);
      returnToTop();
    },
    [returnToTop],
  );

  // Stable between digits, so that the memoized keypad does not re-render.
  const pressKey = useCallback(
    (key: string) => {
      updateDraft(current => {
        if (activeInput !== 'FEE') {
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
    [activeInput, isFeeSelected],
  );

  /** Returns the transaction, or shows the errors and returns null. */
  function validateDraft(): Transaction | null {
    const {value, errors} = parseDraft(draft, context, Date.now());
    if (!value) {
      setShowsErrors(true);
      const errorName = getFirstErrorName(errors);
      if (errorName === 'AMOUNT') {
        activateAmount();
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
    errors: showsErrors ? parseDraft(draft, context, Date.now()).errors : {},
    scrollRequest,
    updateDraft,
    changeDraft,
    changeFieldText,
    changeFeeText,
    activateInput,
    activateAmount,
    returnToTop,
    resetForm,
    pressKey,
    validateDraft,
  };
}
