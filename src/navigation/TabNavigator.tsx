import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../components/AppText';
import type {IconName} from '../components/Icon';
import {EarningsScreen} from '../screens/earnings/EarningsScreen';
import {LedgerScreen} from '../screens/ledger/LedgerScreen';
import {SettingsMenuScreen} from '../screens/settings/SettingsMenuScreen';
import {AddTransactionScreen} from '../screens/transaction/AddTransactionScreen';
import {TAB_BAR_HEIGHT} from '../theme/metrics';
import type {TabRoutes} from './routes';
import {TabBarIcon} from './TabBarIcon';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Ledger: 'receipt-long',
  Add: 'add-circle',
  Earnings: 'bar-chart',
  Settings: 'settings',
};

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
        tabBarAccessibilityLabel: route.name,
        tabBarLabelPosition: 'below-icon',
        tabBarIcon: ({focused}) => (
          <TabBarIcon name={TAB_ICONS[route.name]} isFocused={focused} />
        ),
        tabBarLabel: ({focused}) => (
          <AppText
            variant="small"
            color={focused ? 'accent' : 'secondaryText'}
            fixedSize
            style={styles.label}>
            {route.name}
          </AppText>
        ),
      })}>
      <Tab.Screen name="Ledger" component={LedgerScreen} />
      <Tab.Screen name="Add" component={AddTransactionScreen} />
      <Tab.Screen name="Earnings" component={EarningsScreen} />
      <Tab.Screen name="Settings" component={SettingsMenuScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({label: {marginTop: 2, fontSize: 12}});
