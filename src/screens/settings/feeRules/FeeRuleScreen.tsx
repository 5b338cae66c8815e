import {useState} from 'react';

import {SaveErrorNotice} from '../../../components/feedback/SaveErrorNotice';
import {AppButton} from '../../../components/inputs/AppButton';
import {ChoiceChips} from '../../../components/inputs/ChoiceChips';
import {ListCard} from '../../../components/layout/ListCard';
import {MenuRow} from '../../../components/layout/MenuRow';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {DiscardSheet} from '../../../components/sheets/DiscardSheet';
import {useSettings} from '../../../context/SettingsContext';
import {useShowSnackbar} from '../../../context/SnackbarProvider';
import {getAccountName} from '../../../domain/account';
import {canDeductFee} from '../../../domain/accountDeltas';
import {type FeeRule, getFeeRule} from '../../../domain/feeRule';
import {formatCount} from '../../../domain/text';
import {TX_TYPE_LABELS} from '../../../domain/transaction';
import type {StackScreenProps} from '../../../navigation/routes';
import {CopyRuleSheet} from './CopyRuleSheet';
import {FeeHandlingSection} from './FeeHandlingSection';
import {FeePreviewCard} from './FeePreviewCard';
import {FormulaCard} from './FormulaCard';
import {useFeeRuleForm} from './useFeeRuleForm';

const MODE_OPTIONS = [
  {value: 'NONE', label: 'None'},
  {value: 'PERCENT', label: 'Percent'},
  {value: 'FLAT', label: 'Flat'},
  {value: 'TIERED', label: 'Rate table'},
] as const;

export function FeeRuleScreen({
  navigation,
  route,
}: StackScreenProps<'FeeRule'>) {
  const {walletId, txType} = route.params;
  const {wallets, feeRules} = useSettings();
  const showSnackbar = useShowSnackbar();
  const rule = getFeeRule(feeRules, walletId, txType);
  const form = useFeeRuleForm(rule);
  const [isCopying, setIsCopying] = useState(false);

  function saveAndClose() {
    form.saveRules([], () => {
      showSnackbar({text: 'Fee rule saved'});
      form.guard.closeScreen();
    });
  }

  function saveAndCopy(targets: FeeRule[]) {
    form.saveRules(targets, () => {
      setIsCopying(false);
      showSnackbar({
        text: `Saved and copied to ${formatCount(targets.length, 'fee rule')}`,
      });
    });
  }

  function saveAndApply() {
    form.saveRules([], () => navigation.navigate('ApplyFeeRule', route.params));
  }

  return (
    <Screen
      header={`${getAccountName(walletId, wallets)} · ${TX_TYPE_LABELS[txType]} fee`}
      footer={
        <>
          {!isCopying && <SaveErrorNotice error={form.saveError} />}
          <AppButton label="Save" isBusy={form.isBusy} onPress={saveAndClose} />
        </>
      }>
      <ScreenScrollView>
        <ChoiceChips
          label="Fee mode"
          options={MODE_OPTIONS}
          selectedValue={form.draft.mode}
          onSelect={form.changeMode}
          outlined
          stretch
        />
        <FormulaCard form={form} />
        {form.draft.mode !== 'NONE' && (
          <FeePreviewCard formula={form.formula} />
        )}
        {canDeductFee(txType) && <FeeHandlingSection form={form} />}
        <ListCard>
          <MenuRow
            icon="content-copy"
            title="Copy to other types and wallets"
            onPress={() => setIsCopying(form.submitForm() !== null)}
          />
          <MenuRow
            icon="history"
            title="Apply to existing"
            subtitle="Saves this rule, then previews"
            onPress={saveAndApply}
          />
        </ListCard>
      </ScreenScrollView>
      {isCopying && (
        <CopyRuleSheet
          sourceRule={rule}
          saveError={form.saveError}
          isBusy={form.isBusy}
          onCopy={saveAndCopy}
          onClose={() => setIsCopying(false)}
        />
      )}
      <DiscardSheet guard={form.guard} />
    </Screen>
  );
}
