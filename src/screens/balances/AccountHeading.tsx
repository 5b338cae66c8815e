import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconCircle} from '../../components/IconCircle';
import {getAccountIcon} from '../../components/icons';
import {useSettings} from '../../context/SettingsContext';
import {getAccountName} from '../../domain/account';
import {SPACING} from '../../theme/metrics';

/** The first row of an account's card. `children` follow the name. */
export function AccountHeading({
  accountId,
  children,
}: PropsWithChildren<{accountId: string}>) {
  const {wallets} = useSettings();
  return (
    <View style={styles.row}>
      <IconCircle {...getAccountIcon(accountId, wallets)} />
      <View style={styles.content}>
        <AppText role="heading" variant="strong" style={styles.name}>
          {getAccountName(accountId, wallets)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: {flexShrink: 1},
});
