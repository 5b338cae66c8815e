import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconCircle} from '../../components/IconCircle';
import {TX_TYPE_ICONS} from '../../components/icons';
import {Touchable} from '../../components/inputs/Touchable';
import {Card} from '../../components/layout/Card';
import {TX_TYPE_SHORT_LABELS, TX_TYPES} from '../../domain/transaction';
import type {TabNavigation} from '../../navigation/routes';
import {SPACING} from '../../theme/metrics';

export function ShortcutCard() {
  const navigation = useNavigation<TabNavigation>();
  return (
    <Card style={styles.card}>
      {TX_TYPES.map(txType => (
        <Touchable
          key={txType}
          aria-label={TX_TYPE_SHORT_LABELS[txType]}
          accessibilityHint="Adds a transaction"
          onPress={() => navigation.navigate('Add', {shortcut: {txType}})}
          style={styles.shortcut}>
          <IconCircle {...TX_TYPE_ICONS[txType]} />
          <AppText variant="label" fixedSize>
            {TX_TYPE_SHORT_LABELS[txType]}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 10,
  },
});
