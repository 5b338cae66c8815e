import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconCircle} from '../../../components/IconCircle';
import {Touchable} from '../../../components/inputs/Touchable';
import {useSettings} from '../../../context/SettingsContext';
import {getAccountName} from '../../../domain/account';
import {formatTimeOfDay} from '../../../domain/dateText';
import {formatCentavos} from '../../../domain/money';
import {getTransferKind, type Transfer} from '../../../domain/transfer';
import {SPACING} from '../../../theme/metrics';
import {TRANSFER_KIND_DISPLAYS} from './transferKinds';

export function TransferRow({
  transfer,
  onPress,
}: {
  transfer: Transfer;
  onPress: () => void;
}) {
  const {wallets} = useSettings();
  const title = [transfer.fromAccountId, transfer.toAccountId]
    .map(id => (id === null ? 'Owner' : getAccountName(id, wallets)))
    .join(' to ');
  const amount = formatCentavos(transfer.amountCentavos);
  const details = [
    formatTimeOfDay(transfer.occurredAt),
    transfer.costCentavos > 0 &&
      `cost ${formatCentavos(transfer.costCentavos)}`,
    transfer.notes,
  ].filter(Boolean);
  return (
    <Touchable
      aria-label={[title, amount, ...details].join(', ')}
      onPress={onPress}
      style={styles.row}>
      <IconCircle {...TRANSFER_KIND_DISPLAYS[getTransferKind(transfer)].icon} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="strong" tabular>
            {amount}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {details.join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
  },
  text: {flex: 1},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  title: {flexGrow: 1, flexBasis: 120},
});
