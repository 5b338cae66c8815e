import {useState} from 'react';

import {useFormErrors} from '../../../components/inputs/useFormErrors';
import {applyFeeRuleChange, type FeeRule} from '../../../domain/feeRule';
import {
  createFeeRuleDraft,
  type FeeRuleDraft,
  parseFeeRuleDraft,
} from '../../../domain/feeRuleDraft';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useSaveFeeRules} from '../../../hooks/useFeeRules';

export type FeeRuleForm = ReturnType<typeof useFeeRuleForm>;

export function useFeeRuleForm(rule: FeeRule) {
  const saveMutation = useSaveFeeRules();
  const {runAction, error: saveError, isBusy} = useExclusiveAction();
  const [draft, setDraft] = useState(() => createFeeRuleDraft(rule));
  const result = parseFeeRuleDraft(draft);
  const {submitForm, hideErrors, ...errorState} = useFormErrors(result);
  // Parsed values are compared, so "10" does not differ from "₱10.00".
  const guard = useDiscardGuard(
    [result, draft.feeHandling],
    [parseFeeRuleDraft(createFeeRuleDraft(rule)), rule.feeHandling],
  );

  function changeDraft(changes: Partial<FeeRuleDraft>) {
    setDraft(current => ({...current, ...changes}));
  }

  function changeMode(mode: FeeRuleDraft['mode']) {
    changeDraft({mode});
    hideErrors();
  }

  /** Saves the form to `rule` and to each of `copyTargets`. */
  function saveRules(copyTargets: readonly FeeRule[], onSaved: () => void) {
    runAction(async () => {
      const formula = submitForm();
      if (formula) {
        const change = {
          txType: rule.txType,
          formula,
          feeHandling: draft.feeHandling,
        };
        await saveMutation.mutateAsync(
          [rule, ...copyTargets].map(target =>
            applyFeeRuleChange(target, change, Date.now()),
          ),
        );
        onSaved();
      }
    });
  }

  return {
    draft,
    formula: result.value,
    errorState,
    saveError,
    isBusy,
    guard,
    changeDraft,
    changeMode,
    submitForm,
    saveRules,
  };
}
