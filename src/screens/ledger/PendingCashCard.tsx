import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/inputs/Touchable';
import {describePendingTotals} from '../../domain/pendingCash';
import {usePendingTotals} from '../../hooks/usePendingCash';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {RetryCard} from './RetryCard';

export function PendingCashCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const query = usePendingTotals();
  if (query.isError) {
    return <RetryCard title="Could not read unclaimed and unpaid" />;
  }
  const phrases = query.data ? describePendingTotals(query.data) : [];
  if (phrases.length === 0) {
    return null;
  }

  return (
    <Touchable
      aria-label={phrases.join(', ')}
      onPress={() => navigation.navigate('PendingCash')}
      style={styles.card}>
      <Icon name="hourglass-top" color="warning" size={20} />
      <View style={styles.phrases}>
        {phrases.map(phrase => (
          <AppText
            key={phrase}
            variant="label"
            color="warning"
            style={styles.phrase}>
            {phrase}
          </AppText>
        ))}
      </View>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningTint,
  },
  phrases: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
  },
  phrase: {flexShrink: 1},
}));
