import {useState} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {SaveErrorNotice} from '../../../components/feedback/SaveErrorNotice';
import {AppButton} from '../../../components/inputs/AppButton';
import {Chip} from '../../../components/inputs/Chip';
import {ChipRow} from '../../../components/inputs/ChipRow';
import {BottomSheet} from '../../../components/sheets/BottomSheet';
import {useSettings} from '../../../context/SettingsContext';
import {type FeeRule, getFeeRule} from '../../../domain/feeRule';
import {toggleValue} from '../../../domain/lists';
import {TX_TYPE_SHORT_LABELS, TX_TYPES} from '../../../domain/transaction';
import type {Wallet} from '../../../domain/wallet';

interface CopyRuleSheetProps {
  sourceRule: FeeRule;
  saveError: unknown;
  isBusy: boolean;
  onCopy: (targets: FeeRule[]) => void;
  onClose: () => void;
}

export function CopyRuleSheet({
  sourceRule,
  saveError,
  isBusy,
  onCopy,
  onClose,
}: CopyRuleSheetProps) {
  const {wallets, feeRules} = useSettings();
  const [targetIds, setTargetIds] = useState<string[]>([]);

  function renderWallet(wallet: Wallet) {
    const rules = TX_TYPES.map(txType =>
      getFeeRule(feeRules, wallet.id, txType),
    ).filter(({id}) => id !== sourceRule.id);
    return (
      <View key={wallet.id}>
        <AppText variant="strong">{wallet.name}</AppText>
        <ChipRow wraps>
          {rules.map(({id, txType}) => (
            <Chip
              key={id}
              role="checkbox"
              label={TX_TYPE_SHORT_LABELS[txType]}
              accessibleName={`${wallet.name} ${TX_TYPE_SHORT_LABELS[txType]}`}
              isSelected={targetIds.includes(id)}
              stretch
              onPress={() => setTargetIds(toggleValue(targetIds, id))}
            />
          ))}
        </ChipRow>
      </View>
    );
  }

  return (
    <BottomSheet
      title="Copy this fee rule to"
      onClose={onClose}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <AppButton
            label="Save and copy"
            isBusy={isBusy}
            disabled={targetIds.length === 0}
            onPress={() =>
              onCopy(feeRules.filter(({id}) => targetIds.includes(id)))
            }
          />
        </>
      }>
      <AppText color="secondaryText">
        The fee rules you pick are replaced.
      </AppText>
      {wallets
        .filter(({id, active}) => active || id === sourceRule.walletId)
        .map(renderWallet)}
    </BottomSheet>
  );
}
