import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/inputs/Touchable';
import {useSettings} from '../../context/SettingsContext';
import {getAccountName} from '../../domain/account';
import {listBalancesInUse} from '../../domain/balance';
import {formatCentavos} from '../../domain/money';
import {useBalances} from '../../hooks/useBalances';
import {RADIUS, SPACING} from '../../theme/metrics';
import {RetryCard} from './RetryCard';

export function BalanceStrip() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {wallets} = useSettings();
  const query = useBalances();
  if (query.isError) {
    return <RetryCard title="Could not read the balances" />;
  }
  const entries = listBalancesInUse(wallets, query.data ?? []).map(
    ({accountId, expectedCentavos}) => ({
      accountId,
      name: getAccountName(accountId, wallets),
      amount: formatCentavos(expectedCentavos),
    }),
  );
  if (entries.length === 0) {
    return null;
  }

  return (
    <Touchable
      aria-label={[
        'Balances',
        ...entries.map(({name, amount}) => `${name} ${amount}`),
      ].join(', ')}
      onPress={() => navigation.navigate('Balances')}
      style={styles.strip}>
      <View style={styles.entries}>
        {entries.map(({accountId, name, amount}) => (
          <View key={accountId} style={styles.entry}>
            <AppText
              variant="caption"
              color="onPrimary"
              numberOfLines={1}
              fixedSize
              style={styles.name}>
              {name}
            </AppText>
            <AppText variant="label" color="onPrimary">
              {amount}
            </AppText>
          </View>
        ))}
      </View>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerInset,
  },
  entries: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  entry: {flexGrow: 1, minWidth: '28%'},
  name: {maxWidth: 110},
}));
