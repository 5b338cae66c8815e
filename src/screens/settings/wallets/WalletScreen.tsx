import {useState} from 'react';

import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {TX_TYPE_ICONS} from '../../../components/icons';
import {ListCard} from '../../../components/layout/ListCard';
import {MenuRow} from '../../../components/layout/MenuRow';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {Footnote} from '../../../components/layout/Footnote';
import {Section} from '../../../components/layout/Section';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSettings} from '../../../context/SettingsContext';
import {getFeeRule} from '../../../domain/feeRule';
import {describeFeeFormula} from '../../../domain/feeRuleText';
import {TX_TYPE_LABELS, TX_TYPES} from '../../../domain/transaction';
import {
  useDeleteWallet,
  useHasWalletRecords,
  useUpdateWallet,
} from '../../../hooks/useWallets';
import type {StackScreenProps} from '../../../navigation/routes';
import {WalletNameSheet} from './WalletNameSheet';

export function WalletScreen({navigation, route}: StackScreenProps<'Wallet'>) {
  const {walletId} = route.params;
  const {wallets, feeRules} = useSettings();
  const recordsQuery = useHasWalletRecords(walletId);
  const updateMutation = useUpdateWallet();
  const deleteMutation = useDeleteWallet();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const wallet = wallets.find(({id}) => id === walletId);
  const isOnlyActiveWallet = wallets.every(
    ({id, active}) => id === walletId || !active,
  );

  // The screen stays mounted during the transition that follows a delete.
  if (!wallet) {
    return <Screen header="Wallet" />;
  }

  function deleteWallet() {
    deleteMutation.mutate(walletId);
    navigation.goBack();
  }

  return (
    <Screen header={wallet.name}>
      <ScreenScrollView>
        <Section title="Fee Rules">
          <ListCard>
            {TX_TYPES.map(txType => (
              <MenuRow
                key={txType}
                icon={TX_TYPE_ICONS[txType]}
                title={TX_TYPE_LABELS[txType]}
                subtitle={describeFeeFormula(
                  getFeeRule(feeRules, walletId, txType),
                )}
                onPress={() =>
                  navigation.navigate('FeeRule', {walletId, txType})
                }
              />
            ))}
          </ListCard>
        </Section>
        <Section title="Wallet">
          <ListCard>
            <MenuRow
              icon="edit"
              title="Rename"
              onPress={() => setOpenSheet('rename')}
            />
            <MenuRow
              icon={wallet.active ? 'visibility-off' : 'visibility'}
              title={wallet.active ? 'Deactivate' : 'Reactivate'}
              subtitle={
                wallet.active
                  ? 'Hide it from the form and keep its records'
                  : 'Show it on the form again'
              }
              disabled={isOnlyActiveWallet}
              onPress={() =>
                updateMutation.mutate({walletId, active: !wallet.active})
              }
            />
            <MenuRow
              icon="delete"
              title="Delete wallet"
              isDestructive
              disabled={isOnlyActiveWallet || recordsQuery.data !== false}
              onPress={() => setOpenSheet('delete')}
            />
          </ListCard>
          {isOnlyActiveWallet && (
            <Footnote>One wallet must stay active.</Footnote>
          )}
          {recordsQuery.data === true && (
            <Footnote>
              This wallet has records, so it cannot be deleted.
            </Footnote>
          )}
          {recordsQuery.isError && <QueryFallback query={recordsQuery} />}
        </Section>
      </ScreenScrollView>
      {openSheet === 'rename' && (
        <WalletNameSheet wallet={wallet} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          icon="delete"
          title={`Delete ${wallet.name}?`}
          message="The wallet and its fee rules are removed for good."
          confirmLabel="Delete"
          onConfirm={deleteWallet}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
