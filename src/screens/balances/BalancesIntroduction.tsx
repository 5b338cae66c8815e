import {useNavigation} from '@react-navigation/native';

import {EmptyState} from '../../components/feedback/EmptyState';
import {AppButton} from '../../components/inputs/AppButton';
import {Card} from '../../components/layout/Card';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useHasTransfers} from '../../hooks/useTransfers';

/** The content of the Balances screen while no account has a count. */
export function BalancesIntroduction() {
  const navigation = useNavigation();
  // Transfers remain after the only count is deleted.
  const {data: hasTransfers} = useHasTransfers();
  return (
    <ScreenScrollView>
      <Card>
        <EmptyState
          icon="payments"
          title="Know what you should have"
          message="Count your cash drawer and wallets once. Each transaction then updates them, so you can check them at closing.">
          <AppButton
            label="Enter starting balances"
            onPress={() => navigation.navigate('CloseDay')}
          />
          {hasTransfers && (
            <AppButton
              variant="text"
              label="Money moves"
              onPress={() => navigation.navigate('Transfers')}
            />
          )}
        </EmptyState>
      </Card>
    </ScreenScrollView>
  );
}
