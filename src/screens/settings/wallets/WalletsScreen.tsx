import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {getAccountIcon} from '../../../components/icons';
import {AppButton} from '../../../components/inputs/AppButton';
import {IconButton} from '../../../components/inputs/IconButton';
import {Footnote} from '../../../components/layout/Footnote';
import {ListCard} from '../../../components/layout/ListCard';
import {MenuRow} from '../../../components/layout/MenuRow';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {useSettings} from '../../../context/SettingsContext';
import type {FeeRule} from '../../../domain/feeRule';
import {TX_TYPES} from '../../../domain/transaction';
import type {Wallet} from '../../../domain/wallet';
import {useMoveWallet} from '../../../hooks/useWallets';
import type {StackScreenProps} from '../../../navigation/routes';
import {WalletNameSheet} from './WalletNameSheet';

function describeWallet(wallet: Wallet, feeRules: readonly FeeRule[]): string {
  if (!wallet.active) {
    return 'Inactive';
  }
  const ruleCount = feeRules.filter(
    rule => rule.walletId === wallet.id && rule.mode !== 'NONE',
  ).length;
  return ruleCount === 0
    ? 'No fees set'
    : `${ruleCount} of ${TX_TYPES.length} fees set`;
}

export function WalletsScreen({navigation}: StackScreenProps<'Wallets'>) {
  const {wallets, feeRules} = useSettings();
  const moveMutation = useMoveWallet();
  const [isAdding, setIsAdding] = useState(false);

  function renderMoveButton(
    wallet: Wallet,
    direction: 'up' | 'down',
    targetIndex: number,
  ) {
    function announcePosition() {
      AccessibilityInfo.announceForAccessibility(
        `${wallet.name} is now ${targetIndex + 1} of ${wallets.length}`,
      );
    }
    return (
      <IconButton
        icon={`arrow-${direction}ward`}
        label={`Move ${wallet.name} ${direction}`}
        size={20}
        disabled={targetIndex < 0 || targetIndex >= wallets.length}
        onPress={() =>
          moveMutation.mutate(
            {walletId: wallet.id, targetIndex},
            {onSuccess: announcePosition},
          )
        }
      />
    );
  }

  return (
    <Screen
      header="Wallets"
      footer={
        <AppButton
          label="Add wallet"
          icon="add"
          onPress={() => setIsAdding(true)}
        />
      }>
      <ScreenScrollView>
        <ListCard>
          {wallets.map((wallet, index) => (
            <MenuRow
              key={wallet.id}
              icon={
                wallet.active
                  ? getAccountIcon(wallet.id, wallets)
                  : {icon: 'visibility-off', tone: 'neutral'}
              }
              title={wallet.name}
              subtitle={describeWallet(wallet, feeRules)}
              onPress={() =>
                navigation.navigate('Wallet', {walletId: wallet.id})
              }
              actions={
                <>
                  {renderMoveButton(wallet, 'up', index - 1)}
                  {renderMoveButton(wallet, 'down', index + 1)}
                </>
              }
            />
          ))}
        </ListCard>
        <Footnote>
          Tap a wallet to set its fees. The arrows change its order on the form.
        </Footnote>
      </ScreenScrollView>
      {isAdding && <WalletNameSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
