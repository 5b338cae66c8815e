import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconCircle} from '../../../components/IconCircle';
import {Card} from '../../../components/layout/Card';
import {useToday} from '../../../context/TodayProvider';
import type {HistorySummary} from '../../../domain/backup';
import {formatDayRange, formatInlineDayAndTime} from '../../../domain/dateText';
import {groupDigits} from '../../../domain/text';
import type {StagedBackup} from '../../../services/backup/stageBackup';
import {RADIUS, SPACING} from '../../../theme/metrics';
import {useCompactLayout} from '../../../theme/useCompactLayout';

interface BackupComparisonCardProps {
  backup: StagedBackup;
  fileName: string | null;
}

export function BackupComparisonCard({
  backup,
  fileName,
}: BackupComparisonCardProps) {
  const styles = useStyles();
  const today = useToday();
  const {exportedAt, fileSummary, ledgerSummary} = backup;
  return (
    <Card>
      <View style={styles.file}>
        <IconCircle icon="description" tone="accent" />
        <View style={styles.fileText}>
          <AppText variant="strong">
            {exportedAt === null
              ? 'Backup file'
              : `Backup from ${formatInlineDayAndTime(exportedAt, today)}`}
          </AppText>
          {fileName !== null && (
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              ellipsizeMode="middle">
              {fileName}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.columns}>
        <SummaryColumn
          label="In this file"
          summary={fileSummary}
          isHighlighted
        />
        <SummaryColumn label="On this phone" summary={ledgerSummary} />
      </View>
    </Card>
  );
}

interface SummaryColumnProps {
  label: string;
  summary: HistorySummary;
  isHighlighted?: boolean;
}

function SummaryColumn({label, summary, isHighlighted}: SummaryColumnProps) {
  const styles = useStyles();
  const today = useToday();
  const {hasLargeText} = useCompactLayout();
  const {recordCounts, transactionRange} = summary;
  const count = groupDigits(recordCounts.transactions);
  const noun = recordCounts.transactions === 1 ? 'transaction' : 'transactions';
  const dates = transactionRange && formatDayRange(transactionRange, today);
  return (
    <View
      accessible
      role="group"
      aria-label={[label, `${count} ${noun}`, dates].filter(Boolean).join(', ')}
      style={[
        styles.column,
        hasLargeText && styles.fullWidthColumn,
        isHighlighted && styles.highlightedColumn,
      ]}>
      <AppText
        variant="label"
        color={isHighlighted ? 'accent' : 'secondaryText'}>
        {label}
      </AppText>
      <View>
        <AppText variant="title">{count}</AppText>
        <AppText variant="caption" color="secondaryText">
          {noun}
        </AppText>
      </View>
      {dates !== null && <AppText variant="caption">{dates}</AppText>}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  file: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fileText: {flex: 1},
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  column: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.chip,
  },
  fullWidthColumn: {minWidth: '100%'},
  highlightedColumn: {backgroundColor: colors.accentTint},
}));
