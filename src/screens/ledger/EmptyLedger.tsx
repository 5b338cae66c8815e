import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../components/feedback/EmptyState';
import {AppButton} from '../../components/inputs/AppButton';
import {Card} from '../../components/layout/Card';
import {ListCard} from '../../components/layout/ListCard';
import {MenuRow} from '../../components/layout/MenuRow';
import type {TabNavigation} from '../../navigation/routes';
import {SPACING} from '../../theme/metrics';
import {FeePrompt} from './FeePrompt';

export function EmptyLedger() {
  const navigation = useNavigation<TabNavigation>();
  return (
    <View style={styles.container}>
      <Card>
        <EmptyState
          icon="receipt-long"
          title="No transactions yet"
          message="Log a cash in, cash out, load or bill and your fees add up here.">
          <AppButton
            label="Add transaction"
            icon="add"
            onPress={() => navigation.navigate('Add')}
          />
        </EmptyState>
      </Card>
      <FeePrompt />
      <ListCard>
        <MenuRow
          icon={{icon: 'settings-backup-restore', tone: 'accent'}}
          title="Restore a backup"
          subtitle="Bring records from your old phone."
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
  },
});
