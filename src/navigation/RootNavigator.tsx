import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from '@rneui/themed';
import {StyleSheet, View} from 'react-native';

import {useLaunchCleanup} from '../hooks/useBackup';
import {useColorSchemeOverride} from '../hooks/useColorSchemeOverride';
import {BalancesScreen} from '../screens/balances/BalancesScreen';
import {CloseDayScreen} from '../screens/balances/counts/CloseDayScreen';
import {CountDetailScreen} from '../screens/balances/counts/CountDetailScreen';
import {CountHistoryScreen} from '../screens/balances/counts/CountHistoryScreen';
import {PendingCashScreen} from '../screens/balances/PendingCashScreen';
import {TransferFormScreen} from '../screens/balances/transfers/TransferFormScreen';
import {TransfersScreen} from '../screens/balances/transfers/TransfersScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {AppearanceScreen} from '../screens/settings/AppearanceScreen';
import {BackupScreen} from '../screens/settings/backup/BackupScreen';
import {ExportSpreadsheetScreen} from '../screens/settings/backup/ExportSpreadsheetScreen';
import {ApplyFeeRuleScreen} from '../screens/settings/feeRules/ApplyFeeRuleScreen';
import {FeeRuleScreen} from '../screens/settings/feeRules/FeeRuleScreen';
import {FieldSettingsScreen} from '../screens/settings/FieldSettingsScreen';
import {WalletScreen} from '../screens/settings/wallets/WalletScreen';
import {WalletsScreen} from '../screens/settings/wallets/WalletsScreen';
import {AddMissedTransactionScreen} from '../screens/transaction/AddMissedTransactionScreen';
import {EditTransactionScreen} from '../screens/transaction/EditTransactionScreen';
import {TransactionDetailScreen} from '../screens/transaction/TransactionDetailScreen';
import {createNavigationTheme} from '../theme/navigationTheme';
import type {RootRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const {theme} = useTheme();
  useColorSchemeOverride();
  useLaunchCleanup();
  return (
    // Covers the launch screen, which remains as the window background.
    <View style={[styles.root, {backgroundColor: theme.colors.background}]}>
      <NavigationContainer
        theme={createNavigationTheme(theme.colors, theme.mode === 'dark')}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="TransactionDetail"
            component={TransactionDetailScreen}
          />
          <Stack.Screen
            name="EditTransaction"
            component={EditTransactionScreen}
          />
          <Stack.Screen
            name="AddMissedTransaction"
            component={AddMissedTransactionScreen}
          />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Wallets" component={WalletsScreen} />
          <Stack.Screen name="Wallet" component={WalletScreen} />
          <Stack.Screen name="FeeRule" component={FeeRuleScreen} />
          <Stack.Screen name="ApplyFeeRule" component={ApplyFeeRuleScreen} />
          <Stack.Screen name="FieldSettings" component={FieldSettingsScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen
            name="ExportSpreadsheet"
            component={ExportSpreadsheetScreen}
          />
          <Stack.Screen name="Balances" component={BalancesScreen} />
          <Stack.Screen name="CloseDay" component={CloseDayScreen} />
          <Stack.Screen name="CountHistory" component={CountHistoryScreen} />
          <Stack.Screen name="CountDetail" component={CountDetailScreen} />
          <Stack.Screen name="Transfers" component={TransfersScreen} />
          <Stack.Screen name="TransferForm" component={TransferFormScreen} />
          <Stack.Screen name="PendingCash" component={PendingCashScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
