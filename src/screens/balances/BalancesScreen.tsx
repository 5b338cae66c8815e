import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {AppButton} from '../../components/inputs/AppButton';
import {ButtonRow} from '../../components/inputs/ButtonRow';
import {LargeAmount} from '../../components/LargeAmount';
import {ListCard} from '../../components/layout/ListCard';
import {MenuRow} from '../../components/layout/MenuRow';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useSettings} from '../../context/SettingsContext';
import {listAccountIdsInUse} from '../../domain/balance';
import {useBalances} from '../../hooks/useBalances';
import type {StackScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme/metrics';
import {BalanceCard} from './BalanceCard';
import {BalancesIntroduction} from './BalancesIntroduction';

export function BalancesScreen({navigation}: StackScreenProps<'Balances'>) {
  const {wallets} = useSettings();
  const query = useBalances();

  if (!query.isSuccess) {
    return (
      <Screen header="Balances">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const balances = query.data;
  if (balances.length === 0) {
    return (
      <Screen header="Balances">
        <BalancesIntroduction />
      </Screen>
    );
  }

  const totalCentavos = balances.reduce(
    (sum, balance) => sum + balance.expectedCentavos,
    0,
  );
  return (
    <Screen
      header={
        <ScreenHeader title="Balances">
          <View accessible style={styles.total}>
            <AppText variant="caption" color="onPrimary">
              You should have
            </AppText>
            <LargeAmount centavos={totalCentavos} color="onPrimary" />
          </View>
        </ScreenHeader>
      }
      footer={
        <ButtonRow>
          <AppButton
            variant="outline"
            label="Move money"
            onPress={() => navigation.navigate('TransferForm')}
          />
          <AppButton
            label="Close the day"
            onPress={() => navigation.navigate('CloseDay')}
          />
        </ButtonRow>
      }>
      <ScreenScrollView>
        {listAccountIdsInUse(wallets, balances).map(accountId => (
          <BalanceCard
            key={accountId}
            accountId={accountId}
            balance={balances.find(balance => balance.accountId === accountId)}
          />
        ))}
        <ListCard>
          <MenuRow
            icon="swap-horiz"
            title="Money moves"
            onPress={() => navigation.navigate('Transfers')}
          />
          <MenuRow
            icon="history"
            title="Count history"
            onPress={() => navigation.navigate('CountHistory')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
