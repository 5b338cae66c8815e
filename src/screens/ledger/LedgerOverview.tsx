import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {BackupReminder} from './BackupReminder';
import {FeePrompt} from './FeePrompt';
import {PendingCashCard} from './PendingCashCard';
import {ShortcutCard} from './ShortcutCard';
import {TodaySummary} from './TodaySummary';

/** The part of the Ledger above its rows. It scrolls with them. */
export const LedgerOverview = memo(
  ({hasTransactions}: {hasTransactions: boolean}) => {
    return (
      <View>
        <TodaySummary />
        <View style={styles.cards}>
          <ShortcutCard />
          <PendingCashCard />
          <BackupReminder />
          {hasTransactions && <FeePrompt />}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  cards: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
  },
});
